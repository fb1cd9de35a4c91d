import {
  mergePermissions,
  readAppManifest,
  readLibraryManifests,
} from './androidManifests';

const libraryManifests = readLibraryManifests();
const releaseManifests = [readAppManifest('main'), readAppManifest('release')];

test('the release has exactly the permissions that its features need', () => {
  expect(mergePermissions([...libraryManifests, ...releaseManifests])).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test.each([
  ['a source manifest', 'WRITE_EXTERNAL_STORAGE'],
  ["Notifee's AAR", 'SCHEDULE_EXACT_ALARM'],
])('the library scan reads %s', (_source, permission) => {
  expect(mergePermissions(libraryManifests)).toContain(permission);
});

test.each([
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_EXACT_ALARM',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
])('the release removes %s if a Maven dependency declares it', permission => {
  const dependency = {
    manifest: {
      'uses-permission': [
        { 'android:name': `android.permission.${permission}` },
      ],
    },
  };
  expect(mergePermissions([dependency, ...releaseManifests])).not.toContain(
    permission,
  );
});

test('a debug build can reach Metro', () => {
  expect(
    mergePermissions([readAppManifest('main'), readAppManifest('debug')]),
  ).toContain('INTERNET');
});
