import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readText, REPOSITORY_DIRECTORY } from './projectFiles';

const SCRIPT_PATH = join(REPOSITORY_DIRECTORY, 'ios/scripts/write-maps-api-key.sh');
let checkoutDirectory;

beforeEach(() => {
  checkoutDirectory = mkdtempSync(join(tmpdir(), 'acreline checkout '));
  mkdirSync(join(checkoutDirectory, 'ios'));
});

afterEach(() => rmSync(checkoutDirectory, { recursive: true }));

/** Runs the build phase with the variables that Xcode sets. */
function runBuildPhase({ envFile, variables }) {
  if (envFile) {
    writeFileSync(join(checkoutDirectory, '.env'), envFile);
  }
  const outputPath = join(checkoutDirectory, 'Acreline.app/GoogleMapsApiKey.txt');
  const env = {
    PATH: process.env.PATH,
    SRCROOT: join(checkoutDirectory, 'ios'),
    SCRIPT_OUTPUT_FILE_0: outputPath,
    ...variables,
  };
  const { status, stderr } = spawnSync('sh', [SCRIPT_PATH], { env, encoding: 'utf8' });
  return { status, stderr, readKey: () => readFileSync(outputPath, 'utf8') };
}

test.each([
  'GOOGLE_MAPS_ANDROID_API_KEY=other\nGOOGLE_MAPS_IOS_API_KEY=test-key\n',
  'GOOGLE_MAPS_IOS_API_KEY="test-key"\r\n',
  "GOOGLE_MAPS_IOS_API_KEY = 'test-key'",
])('the key is read from the .env file %j', (envFile) => {
  expect(runBuildPhase({ envFile }).readKey()).toBe('test-key');
});

test('the environment overrides the .env file', () => {
  const result = runBuildPhase({
    envFile: 'GOOGLE_MAPS_IOS_API_KEY=file-key',
    variables: { GOOGLE_MAPS_IOS_API_KEY: 'environment-key' },
  });
  expect(result.readKey()).toBe('environment-key');
});

test.each([
  ['no .env file', undefined],
  ['an unedited copy of .env.example', readText('.env.example')],
])('with %s the build fails and names the variable', (_description, envFile) => {
  const { status, stderr } = runBuildPhase({ envFile });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^error: Set GOOGLE_MAPS_IOS_API_KEY in \.env/);
});
