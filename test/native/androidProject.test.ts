import { DOMParser } from '@xmldom/xmldom';
import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { LANGUAGES } from '../../src/model/settings';
import { androidPackageName } from '../../src/native/storeListing.json';
import { DARK_COLORS, FONTS, LIGHT_COLORS } from '../../src/theme/tokens';
import { hasFile, listFiles, readPng, readText } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const appGradle = readText('android/app/build.gradle');
const mainActivity = readText(`${MAIN_DIRECTORY}/java/com/acreline/MainActivity.kt`);
const resourcePaths = listFiles(`${MAIN_DIRECTORY}/res`);

/** Returns the attributes, without the `android:` prefix, and the text of each `tagName`. */
function readElements(path, tagName) {
  const xml = readText(`${MAIN_DIRECTORY}/${path}`);
  const elements = new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tagName);
  return [...elements].map(({ attributes, textContent }) => ({
    ...Object.fromEntries(
      [...attributes].map(({ name, value }) => [name.replace('android:', ''), value]),
    ),
    textContent,
  }));
}

const readManifestElements = (tagName) => readElements('AndroidManifest.xml', tagName);

/** Returns identifiers such as `@color/background`. */
function listResources() {
  return resourcePaths.flatMap((path) => {
    const [, type, name] = /^([a-z]+)[^/]*\/(\w+)/.exec(path);
    if (type !== 'values') {
      return `@${type}/${name}`;
    }
    return ['color', 'string', 'style'].flatMap((tagName) =>
      readElements(`res/${path}`, tagName).map((element) => `@${tagName}/${element.name}`),
    );
  });
}

test('the identifier and version match the store listing and the package', () => {
  expect(appGradle).toContain(`applicationId "${androidPackageName}"`);
  expect(appGradle).toContain(`versionName "${version}"`);
});

test('the activity starts the component that index.js registers', () => {
  expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('the fragment factory of react-native-screens is set before the activity is restored', () => {
  expect(mainActivity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s);
});

test('only the permissions in use are requested, and storage only up to API level 28', () => {
  const permissions = readManifestElements('uses-permission')
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map(({ name, maxSdkVersion }) => [name.replace('android.permission.', ''), maxSdkVersion]);
  expect(Object.fromEntries(permissions)).toStrictEqual({
    INTERNET: undefined,
    ACCESS_NETWORK_STATE: undefined,
    ACCESS_COARSE_LOCATION: undefined,
    ACCESS_FINE_LOCATION: undefined,
    WRITE_EXTERNAL_STORAGE: '28',
    READ_EXTERNAL_STORAGE: '28',
  });
});

test('the manifest decides on every permission that a library declares', () => {
  const libraryPermissions = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(hasFile)
    .flatMap((path) => readText(path).match(/android\.permission\.\w+/g) ?? []);
  const appPermissions = readManifestElements('uses-permission').map(({ name }) => name);
  expect(libraryPermissions).not.toEqual([]);
  expect(appPermissions).toEqual(expect.arrayContaining(libraryPermissions));
});

test('the Maps key reaches the manifest from the variable in .env.example', () => {
  expect(readManifestElements('meta-data')).toMatchObject([
    { name: 'com.google.android.geo.API_KEY', value: '${googleMapsApiKey}' },
  ]);
  expect(appGradle).toContain('manifestPlaceholders["googleMapsApiKey"] = mapsApiKey');
  const [, variableName] = /mapsApiKeyName = "(\w+)"/.exec(appGradle);
  expect(readText('.env.example')).toContain(`\n${variableName}=\n`);
});

test('a release is not signed with the debug key', () => {
  expect(appGradle).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
});

test('files with secrets are untracked', () => {
  const patterns = readText('.gitignore').split('\n');
  expect(patterns).toEqual(expect.arrayContaining(['.env', 'keystore.properties', '*.keystore']));
});

test('projects are excluded from cloud backup', () => {
  expect(readManifestElements('application')[0].allowBackup).toBe('false');
});

test('the window is edge-to-edge and does not pan for the keyboard', () => {
  expect(readText('android/gradle.properties')).toContain('\nedgeToEdgeEnabled=true\n');
  expect(readManifestElements('activity')[0].windowSoftInputMode).toBe('adjustResize');
});

test('the per-app language setting offers every translation', () => {
  expect(readManifestElements('application')[0].localeConfig).toBe('@xml/locales_config');
  const locales = readElements('res/xml/locales_config.xml', 'locale');
  expect(locales.map(({ name }) => name)).toEqual(LANGUAGES);
});

test.each([
  'application/vnd.google-earth.kml+xml',
  'application/vnd.google-earth.kmz',
  'application/gpx+xml',
  'application/geo+json',
  'text/csv',
  'application/octet-stream',
])('"Open with" accepts %s', (expectedType) => {
  expect(readManifestElements('data').map(({ mimeType }) => mimeType)).toContain(expectedType);
});

test("the theme's font families are among the assets", () => {
  const [, assetsPath] = /assets\.srcDir "(.+)"/.exec(appGradle);
  const expectedPaths = Object.values(FONTS).map((family) => `fonts/${family}.ttf`);
  expect(listFiles(`android/app/${assetsPath}`)).toEqual(expect.arrayContaining(expectedPaths));
});

test('every referenced resource exists', () => {
  const xmlPaths = resourcePaths.filter((path) => path.endsWith('.xml'));
  const references = ['AndroidManifest.xml', ...xmlPaths.map((path) => `res/${path}`)]
    .flatMap((path) => readText(`${MAIN_DIRECTORY}/${path}`).match(/@[a-z]+\/\w+/g) ?? [])
    // AppCompat supplies these.
    .filter((reference) => !reference.includes('/abc_'));
  expect(references).toContain('@mipmap/ic_launcher_monochrome');
  expect(listResources()).toEqual(expect.arrayContaining(references));
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])("the launch background in %s is the theme's", (directoryName, colors) => {
  expect(readElements(`res/${directoryName}/colors.xml`, 'color')).toContainEqual({
    name: 'background',
    textContent: colors.background,
  });
});

test("the adaptive icon's artwork lies within the 66 dp that no mask hides", () => {
  const png = readPng(`${MAIN_DIRECTORY}/res/mipmap-mdpi/ic_launcher_foreground.png`);
  const radii = Array.from({ length: 108 * 108 }, (_, pixelIndex) => pixelIndex)
    .filter((pixelIndex) => png.data[4 * pixelIndex + 3] > 0)
    .map((pixelIndex) => Math.hypot((pixelIndex % 108) - 54, Math.floor(pixelIndex / 108) - 54));
  expect([png.width, png.height]).toEqual([108, 108]);
  expect(Math.max(...radii)).toBeGreaterThan(20);
  expect(Math.max(...radii)).toBeLessThan(33);
});
