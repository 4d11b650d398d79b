/**
 * Writes the data of the Licences screen from the installed production dependencies.
 * With `--check`, fails instead when the file is out of date.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { format, resolveConfig } from 'prettier';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/screens/about/licenses.json');

/** Listed as dependencies by React Native and its libraries, but never part of a release build. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(@jridgewell|babel|metro-source-map|hermes-compiler|react-devtools-core|canvaskit-wasm)/,
  /^(commander|convert-source-map|tinyglobby|ws|yargs)$/,
];

interface Manifest {
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface Notice {
  name: string;
  license: string;
  text: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Follows Node's lookup. `require.resolve` cannot, because `exports` often hides package.json. */
function findPackageDirectory(name: string, dependentDirectory: string): string {
  const directory = path.join(dependentDirectory, 'node_modules', name);
  if (existsSync(directory)) {
    return directory;
  }
  if (dependentDirectory === ROOT_DIRECTORY) {
    throw new Error(`Package ${name} is not installed. Run npm ci.`);
  }
  return findPackageDirectory(name, path.dirname(dependentDirectory));
}

/** Falls back to the manifest's author and license for a package that ships no license file. */
function readNotice(name: string, directory: string): Notice {
  const { license = 'See text', author } = readManifest(directory);
  const fileTexts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .map((entry) => entry.name)
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  const authorName = typeof author === 'object' ? author.name : author?.replace(/\s*[<(].*/, '');
  const fallbackText = `Copyright (c) ${authorName || `the ${name} authors`}\n\nLicense: ${license}`;
  return { name, license, text: fileTexts.join('\n\n') || fallbackText };
}

function collectNotices(): Notice[] {
  const interText = readFileSync(path.join(ROOT_DIRECTORY, 'assets/fonts/OFL.txt'), 'utf8');
  const notices = new Map([['Inter', { name: 'Inter', license: 'OFL-1.1', text: interText }]]);
  // A Set visits the entries that are added while it is iterated.
  const directories = new Set([ROOT_DIRECTORY]);
  for (const dependentDirectory of directories) {
    for (const name of Object.keys(readManifest(dependentDirectory).dependencies ?? {})) {
      if (!BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) {
        const directory = findPackageDirectory(name, dependentDirectory);
        directories.add(directory);
        notices.set(name, notices.get(name) ?? readNotice(name, directory));
      }
    }
  }
  const getSortKey = ({ name }: Notice) => name.replace('@', '');
  return [...notices.values()].sort((a, b) => getSortKey(a).localeCompare(getSortKey(b), 'en'));
}

/** Most notices differ only in their copyright line, so each paragraph is stored once. */
function compactNotices(notices: Notice[]) {
  const indexesByParagraph = new Map<string, number>();
  const packages = notices.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: text
      .split(/\n\s*\n/)
      .map((paragraph) =>
        paragraph
          .replace(/^[-=#]+/gm, '')
          .replace(/\s+/g, ' ')
          .trim(),
      )
      .filter(Boolean)
      .map((paragraph) => {
        const index = indexesByParagraph.get(paragraph) ?? indexesByParagraph.size;
        indexesByParagraph.set(paragraph, index);
        return index;
      }),
  }));
  return { packages, paragraphs: [...indexesByParagraph.keys()] };
}

async function main(): Promise<void> {
  const licenses = compactNotices(collectNotices());
  if (!process.argv.includes('--check')) {
    const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
    writeFileSync(OUTPUT_PATH, await format(JSON.stringify(licenses), options));
  } else if (!isDeepStrictEqual(licenses, JSON.parse(readFileSync(OUTPUT_PATH, 'utf8')))) {
    console.error(`${OUTPUT_PATH} is out of date. Run npm run licenses.`);
    process.exitCode = 1;
  }
}

void main();
