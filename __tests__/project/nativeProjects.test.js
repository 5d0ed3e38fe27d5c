// Checks the values that JavaScript and the native projects must agree on. Nothing is compiled.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@nextword/domain/constants';
import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Nextword';
const MANIFEST_PATH = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;
const INFO_PLIST_PATH = `${IOS_DIRECTORY}/Info.plist`;
const XCODE_PROJECT_PATH = 'ios/Nextword.xcodeproj/project.pbxproj';

function readText(path) {
  return readFileSync(path, 'utf8');
}

function findCaptures(path, pattern) {
  return [...readText(path).matchAll(pattern)].map(([, capture]) => capture);
}

function listPermissions(manifestPath) {
  return findCaptures(manifestPath, /"android\.permission\.(\w+)"/g);
}

test('both projects start the component that app.json names', () => {
  expect(
    readText(`${ANDROID_DIRECTORY}/java/app/nextword/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
  expect(readText(`${IOS_DIRECTORY}/AppDelegate.swift`)).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('both projects have the version of package.json', () => {
  expect(
    findCaptures('android/app/build.gradle', /versionName "(.+)"/g),
  ).toEqual([version]);
  expect(
    findCaptures(XCODE_PROJECT_PATH, /MARKETING_VERSION = (.+);/g),
  ).toEqual([version, version]);
});

test('both projects register the nextword URL scheme', () => {
  expect(findCaptures(MANIFEST_PATH, /android:scheme="(\w+)"/g)).toEqual([
    'nextword',
  ]);
  expect(
    findCaptures(
      INFO_PLIST_PATH,
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(\w+)/g,
    ),
  ).toEqual(['nextword']);
});

test.each(LANGUAGES)('both projects support the language %s', language => {
  expect(readText(`${ANDROID_DIRECTORY}/res/xml/locales_config.xml`)).toContain(
    `android:name="${language}"`,
  );
  expect(readText(XCODE_PROJECT_PATH)).toContain(
    `${language}.lproj/InfoPlist.strings`,
  );
});

// App Store Connect rejects a binary that links a protected API without its usage description.
test.each([
  'Info.plist',
  ...LANGUAGES.map(language => `${language}.lproj/InfoPlist.strings`),
])('%s describes the use of each linked protected API', fileName => {
  expect(
    findCaptures(`${IOS_DIRECTORY}/${fileName}`, /NS(\w+)UsageDescription/g),
  ).toEqual(['FaceID', 'PhotoLibrary']);
});

test("the Android manifest keeps or removes each permission of a library's source manifest", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .flatMap(listPermissions);

  expect(libraryPermissions).toContain('WRITE_EXTERNAL_STORAGE');
  expect(listPermissions(MANIFEST_PATH)).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test.each(['cloud-backup', 'device-transfer'])(
  'Android excludes all app data from %s',
  sectionName => {
    const [section] = findCaptures(
      `${ANDROID_DIRECTORY}/res/xml/data_extraction_rules.xml`,
      new RegExp(`<${sectionName}>(.*)</${sectionName}>`, 'gs'),
    );

    expect(section.match(/(?<=<exclude domain=")\w+/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
    expect(readText(MANIFEST_PATH)).toContain('android:allowBackup="false"');
    expect(readText(MANIFEST_PATH)).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  },
);

test('iOS excludes the directory of the database adapter from backups', () => {
  const [location] = findCaptures(
    'src/device/database.js',
    /location: '(\w+)'/g,
  );

  expect(readText(`${IOS_DIRECTORY}/LocalStorage.swift`)).toContain(
    `appendingPathComponent("${location}"`,
  );
});

test('Android has the icon that the notification adapter names', () => {
  const [iconName] = findCaptures(
    'src/device/notifications.js',
    /smallIcon: '(\w+)'/g,
  );

  expect(readdirSync(`${ANDROID_DIRECTORY}/res/drawable`)).toContain(
    `${iconName}.xml`,
  );
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])("Android's %s/colors.xml matches the theme", (directory, colors) => {
  const resources = readText(
    `${ANDROID_DIRECTORY}/res/${directory}/colors.xml`,
  );

  expect(resources).toContain(`"app_background">${colors.background}<`);
  expect(resources).toContain(`"app_primary">${colors.primary}<`);
});

test('iOS registers the icon font', () => {
  expect(findCaptures(INFO_PLIST_PATH, /<string>(\w+\.ttf)</g)).toEqual(
    readdirSync(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    ),
  );
});

test('the Xcode project refers to exactly the entries of its source directory', () => {
  const referencedNames = findCaptures(
    XCODE_PROJECT_PATH,
    /path = "?Nextword\/([\w.]+)/g,
  );
  const entryNames = readdirSync(IOS_DIRECTORY).filter(
    name => !name.startsWith('.'),
  );

  expect(new Set(referencedNames)).toEqual(new Set(entryNames));
});
