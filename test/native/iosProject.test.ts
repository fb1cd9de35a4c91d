import fs from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { PROJECT_ROOT } from '../../scripts/native/project';
import { LANGUAGE_NAMES } from '../../src/i18n';
import { readProjectFile } from './projectFiles';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const LANGUAGES = Object.keys(LANGUAGE_NAMES);

const infoPlist = readProjectFile('ios/Namewell/Info.plist');
const xcodeProject = readProjectFile('ios/Namewell.xcodeproj/project.pbxproj');

function listCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

const referencedPaths = listCaptures(
  xcodeProject,
  /path = "?([^";]+)"?; sourceTree = "<group>"/g,
);

test('Info.plist describes only the camera, contacts and photos', () => {
  expect(listCaptures(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual(
    USAGE_KEYS,
  );
});

test.each(LANGUAGES)('every usage description has a text in %s', language => {
  const strings = readProjectFile(
    `ios/Namewell/${language}.lproj/InfoPlist.strings`,
  );
  expect(listCaptures(strings, /^"(\w+)" = ".+";$/gm)).toEqual(USAGE_KEYS);
});

test('the project references the translations and the privacy manifest', () => {
  expect(referencedPaths).toEqual(
    expect.arrayContaining([
      ...LANGUAGES.map(
        language => `Namewell/${language}.lproj/InfoPlist.strings`,
      ),
      'Namewell/PrivacyInfo.xcprivacy',
    ]),
  );
});

test('every file that the project references exists', () => {
  const missingPaths = referencedPaths.filter(
    filePath => !fs.existsSync(path.join(PROJECT_ROOT, 'ios', filePath)),
  );
  expect(missingPaths).toEqual([]);
});

test('UIAppFonts lists the copied fonts and the icon font of the Ionicons pod', () => {
  const copiedFonts = listCaptures(
    xcodeProject,
    /(\w+\.ttf) in Resources \*\/,/g,
  );
  expect(listCaptures(infoPlist, /(\w+\.ttf)/g)).toEqual([
    ...copiedFonts,
    'Ionicons.ttf',
  ]);
});

test('the version of both configurations matches package.json', () => {
  expect(listCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});
