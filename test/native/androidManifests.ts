import { strFromU8, unzipSync } from 'fflate';
import fs from 'node:fs';
import path from 'node:path';
import {
  resolveExpoModules,
  resolveReactNativeConfig,
} from '../../scripts/native/autolinking';
import { parseXml, readXml } from './projectFiles';

const MANIFEST_NAME = 'AndroidManifest.xml';
const RELEASE_SOURCE_MANIFEST =
  /^src\/(main|release)\/AndroidManifest\w*\.xml$/;

function listLibraryDirectories() {
  const { dependencies } = resolveReactNativeConfig('android');
  return [
    ...Object.values(dependencies).map(({ root }) =>
      path.join(root, 'android'),
    ),
    ...resolveExpoModules('android').flatMap(({ projects }) =>
      projects.map(project => project.sourceDir),
    ),
  ];
}

function readAarManifest(aarPath: string) {
  const files = unzipSync(fs.readFileSync(aarPath), {
    filter: ({ name }) => name === MANIFEST_NAME,
  });
  return parseXml(strFromU8(files[MANIFEST_NAME]));
}

/** Covers what npm installs, Notifee's AAR included, but not Maven dependencies. */
export function readLibraryManifests() {
  return listLibraryDirectories().flatMap(directory => {
    const files = fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(file => !file.startsWith('build/'));
    return [
      ...files
        .filter(file => RELEASE_SOURCE_MANIFEST.test(file))
        .map(file => readXml(path.join(directory, file))),
      ...files
        .filter(file => file.endsWith('.aar'))
        .map(file => readAarManifest(path.join(directory, file))),
    ];
  });
}

export function readAppManifest(sourceSet: 'main' | 'debug' | 'release') {
  return readXml(`android/app/src/${sourceSet}/${MANIFEST_NAME}`);
}

/** Merges `manifests`, given in ascending priority, as the manifest merger does. */
export function mergePermissions(manifests) {
  const names = new Set<string>();
  for (const { manifest } of manifests) {
    for (const element of manifest['uses-permission'] ?? []) {
      const name = element['android:name'].replace('android.permission.', '');
      if (element['tools:node'] === 'remove') {
        names.delete(name);
      } else {
        names.add(name);
      }
    }
  }
  return [...names].sort();
}
