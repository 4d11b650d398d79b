import { basename, join } from 'node:path';
import * as plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/model/settings';
import { DARK_COLORS, FONTS, LIGHT_COLORS } from '../../src/theme/tokens';
import { hasFile, readPng, readText, REPOSITORY_DIRECTORY } from './projectFiles';

const CATALOG_DIRECTORY = 'ios/Acreline/Images.xcassets';
const info = plist.parse(readText('ios/Acreline/Info.plist'));
const podfile = readText('ios/Podfile');
const project = xcode
  .project(join(REPOSITORY_DIRECTORY, 'ios/Acreline.xcodeproj/project.pbxproj'))
  .parseSync();
const { objects } = project.hash.project;

const removeQuotes = (value) => value.replace(/^"|"$/g, '');

/** Returns the paths, relative to ios/, of the files that the build phase `phase` processes. */
function listPhasePaths(phase) {
  return phase.files
    .map(({ value }) => objects.PBXBuildFile[value].fileRef)
    .flatMap((id) => objects.PBXVariantGroup[id]?.children.map(({ value }) => value) ?? id)
    .map((id) => removeQuotes(objects.PBXFileReference[id].path));
}

const resourcePaths = listPhasePaths(project.pbxResourcesBuildPhaseObj());
const sourcePaths = listPhasePaths(project.pbxSourcesBuildPhaseObj());

function readUsageStrings(language) {
  const text = readText(`ios/Acreline/${language}.lproj/InfoPlist.strings`);
  const lines = text.trimEnd().split('\n');
  return Object.fromEntries(lines.map((line) => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)));
}

test('both configurations have the identifier and the version', () => {
  const targetSettings = Object.values(objects.XCBuildConfiguration)
    .map(({ buildSettings }) => buildSettings)
    .filter((settings) => settings?.PRODUCT_NAME);
  const expected = { PRODUCT_BUNDLE_IDENTIFIER: 'com.acreline.app', MARKETING_VERSION: version };
  expect(targetSettings).toMatchObject([expected, expected]);
});

test('every source and resource exists', () => {
  const paths = [...sourcePaths, ...resourcePaths];
  expect(paths.filter((path) => !hasFile(`ios/${path}`))).toEqual([]);
});

test('the scene manifest names a compiled delegate that starts the registered component', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const path = `Acreline/${scene.UISceneDelegateClassName.split('.')[1]}.swift`;
  expect(sourcePaths).toContain(path);
  expect(readText(`ios/${path}`)).toContain(`withModuleName: "${appName}"`);
});

test('the Podfile adds Google Maps before autolinking adds Apple Maps alone', () => {
  expect(podfile).toMatch(/pod 'react-native-maps\/Google'.*use_native_modules!/s);
});

test('only the permission handlers in use are compiled', () => {
  expect(podfile).toContain(
    "setup_permissions(['LocationAccuracy', 'LocationWhenInUse', 'PhotoLibraryAddOnly'])",
  );
});

test('a build phase writes the key file that AppDelegate reads', () => {
  const phase = project
    .getFirstTarget()
    .firstTarget.buildPhases.map(({ value }) => objects.PBXShellScriptBuildPhase[value])
    .find((candidate) => candidate?.shellScript.includes('scripts/write-maps-api-key.sh'));
  const [name, extension] = basename(removeQuotes(phase.outputPaths[0])).split('.');
  expect(readText('ios/Acreline/AppDelegate.swift')).toContain(
    `forResource: "${name}", withExtension: "${extension}"`,
  );
});

test('the app declares no background mode', () => {
  expect(info.UIBackgroundModes).toBeUndefined();
});

test('the English usage strings are all those of Info.plist', () => {
  const entries = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  expect(readUsageStrings('en')).toEqual({
    ...Object.fromEntries(entries),
    ...info.NSLocationTemporaryUsageDescriptionDictionary,
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every usage string is translated to %s',
  (language) => {
    const strings = readUsageStrings(language);
    const translatedKeys = Object.keys(strings).filter(
      (key) => strings[key] !== readUsageStrings('en')[key],
    );
    expect(translatedKeys).toEqual(Object.keys(readUsageStrings('en')));
  },
);

test('every language is declared and bundled', () => {
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
  const expectedPaths = LANGUAGES.map((language) => `Acreline/${language}.lproj/InfoPlist.strings`);
  expect(resourcePaths).toEqual(expect.arrayContaining(expectedPaths));
});

test("the theme's font families are registered and bundled", () => {
  const expectedNames = Object.values(FONTS).map((family) => `${family}.ttf`);
  expect(new Set(info.UIAppFonts)).toEqual(new Set(expectedNames));
  expect(resourcePaths.map((path) => basename(path))).toEqual(
    expect.arrayContaining(expectedNames),
  );
});

test('the bundled privacy manifest declares no tracking and no collection by the app', () => {
  expect(resourcePaths).toContain('Acreline/PrivacyInfo.xcprivacy');
  expect(plist.parse(readText('ios/Acreline/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test.each(['kml', 'kmz', 'gpx', 'geojson'])('"Open with" accepts .%s', (extension) => {
  const { UTTypeIdentifier } = info.UTImportedTypeDeclarations.find((type) =>
    type.UTTypeTagSpecification['public.filename-extension'].includes(extension),
  );
  const acceptedTypes = info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
  expect(acceptedTypes).toContain(UTTypeIdentifier);
});

test("an incoming file is a copy, so moving it leaves the user's original alone", () => {
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('%s has its three images', (setName) => {
  const { images } = JSON.parse(readText(`${CATALOG_DIRECTORY}/${setName}/Contents.json`));
  const paths = images.map(({ filename }) => `${CATALOG_DIRECTORY}/${setName}/${filename}`);
  expect(paths.filter(hasFile)).toHaveLength(3);
});

test('the store icon is 1024 pixels wide without an alpha channel', () => {
  const { width, height, alpha } = readPng(`${CATALOG_DIRECTORY}/AppIcon.appiconset/light.png`);
  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
});

test("the launch background is the theme's in light and dark", () => {
  const { colors } = JSON.parse(readText(`${CATALOG_DIRECTORY}/Background.colorset/Contents.json`));
  const hexColors = colors
    .map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));
  expect(hexColors).toEqual([LIGHT_COLORS.background, DARK_COLORS.background]);
  expect(readText('ios/Acreline/LaunchScreen.storyboard')).toContain(
    '<color key="backgroundColor" name="Background"/>',
  );
});
