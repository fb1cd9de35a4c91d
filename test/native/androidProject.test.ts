import { version } from '../../package.json';
import { darkTheme, FONT_FAMILY, lightTheme } from '../../src/theme/tokens';
import { readAppManifest } from './androidManifests';
import { readProjectFile, readXml } from './projectFiles';

const RESOURCES = 'android/app/src/main/res';
const backupRules = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`)[
  'data-extraction-rules'
];

test('the application disables backup and names the extraction rules', () => {
  expect(readAppManifest('main').manifest.application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['database', 'file'])(
  'cloud backup excludes the %s domain',
  domain => {
    expect(backupRules['cloud-backup'].exclude).toContainEqual({
      domain,
      path: '.',
    });
  },
);

test('a device transfer carries the records together with the photos', () => {
  expect(backupRules['device-transfer'].include).toEqual([
    { domain: 'database', path: 'async-storage' },
    { domain: 'file', path: 'photos' },
  ]);
});

test.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])("the launch background in %s is the theme's", (directory, theme) => {
  expect(
    readXml(`${RESOURCES}/${directory}/colors.xml`).resources.color,
  ).toContainEqual({
    name: 'background',
    '#text': theme.colors.background,
  });
});

test("the font is registered under the theme's family name", () => {
  expect(
    readProjectFile(
      'android/app/src/main/java/app/namewell/MainApplication.kt',
    ),
  ).toContain(`addCustomFont(this, "${FONT_FAMILY}"`);
});

test('the version matches package.json', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});
