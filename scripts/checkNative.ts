// Runs every step of a release build that needs neither the Android SDK nor Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = resolve('build/native');
const MAX_BUNDLE_BYTE_COUNT = 5_000_000;
/** The only parts of the repository that a release bundle may contain. */
const SHIPPED_PATH_PATTERN =
  /^(node_modules\/|src\/|assets\/|(index\.js|app\.json|package\.json)$)/;
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(path: string, args: string[]): string {
  return execFileSync(path, args, { encoding: 'utf8', maxBuffer: Infinity });
}

function runReactNative(command: string, options: Record<string, string> = {}): string {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runProgram(process.execPath, ['node_modules/react-native/cli.js', command, ...args]);
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function listNativePackages(): string[] {
  return Object.keys(dependencies).filter((name) =>
    readdirSync(join('node_modules', name)).some((fileName) => fileName.endsWith('.podspec')),
  );
}

function checkAutolinking() {
  const config: { dependencies: Record<string, { platforms: Record<Platform, unknown> }> } =
    JSON.parse(runReactNative('config'));
  const packageNames = listNativePackages().filter((name) => name !== 'react-native');
  for (const platform of PLATFORMS) {
    const unlinkedNames = packageNames.filter(
      (name) => !config.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinkedNames, [], `Packages are not autolinked on ${platform}.`);
  }
  console.log(`Autolinking: ${packageNames.length} packages on both platforms`);
}

function checkCodegen(platform: Platform) {
  const outputPath = join(OUTPUT_DIRECTORY, platform, 'codegen');
  runReactNative('codegen', { platform, outputPath });
  // The command logs some failures and still exits with status 0.
  assert.ok(existsSync(outputPath), `Codegen wrote nothing for ${platform}.`);
  const paths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
  const headerCount = paths.filter((path) => path.endsWith('.h')).length;
  assert.ok(headerCount > 0, `Codegen wrote no header for ${platform}.`);
  console.log(`Codegen for ${platform}: ${headerCount} headers`);
}

function checkBundleSources(sourceMapPath: string) {
  const paths = readJson<{ sources: string[] }>(sourceMapPath)
    // Metro's generated modules, such as `__prelude__`, are not files.
    .sources.filter((source) => existsSync(source))
    .map((source) => relative('.', source).replaceAll('\\', '/'));
  assert.ok(paths.includes('src/App.tsx'), `${sourceMapPath} does not list src/App.tsx.`);
  const unexpectedPaths = paths.filter(
    (path) => !SHIPPED_PATH_PATTERN.test(path) || /^src\/.*\.test\.tsx?$/.test(path),
  );
  assert.deepEqual(unexpectedPaths, [], 'The release bundle contains development code.');
}

function checkBundle(platform: Platform) {
  const directory = join(OUTPUT_DIRECTORY, platform);
  const bundlePath = join(directory, 'main.js');
  mkdirSync(directory, { recursive: true });
  runReactNative('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': directory,
  });
  checkBundleSources(`${bundlePath}.map`);

  const hermesc = join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  const bytecodePath = join(directory, 'main.hbc');
  runProgram(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const byteCount = statSync(bundlePath).size;
  const bytecodeByteCount = statSync(bytecodePath).size;
  console.log(`Bundle for ${platform}: ${byteCount} bytes, ${bytecodeByteCount} as bytecode`);
  assert.ok(
    byteCount < MAX_BUNDLE_BYTE_COUNT,
    `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTE_COUNT}.`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkBundle);
