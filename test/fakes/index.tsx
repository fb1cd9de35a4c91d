import { View } from 'react-native';
import { createStatsQueue } from '../../src/services/stats';
import { createFakeContacts } from './contacts';
import {
  createFakeAppLifecycle,
  createFakeClock,
  createFakeDevice,
  createFakeScreenWakeLock,
} from './device';
import { createFakeImageProcessor, createFakePhotoPicker } from './images';
import { createFakeQrScanner } from './qrScanner';
import { createFakeFaceFinder, createFakeTextReader } from './recognition';
import { createFakeReminders } from './reminders';
import {
  createFakeKeyValueStore,
  createFakePhotoStore,
  createFakeTemporaryFiles,
} from './storage';

export function createFakeServices() {
  const clock = createFakeClock();
  const temporaryFiles = createFakeTemporaryFiles();
  const photoStore = createFakePhotoStore(temporaryFiles);
  return {
    appLifecycle: createFakeAppLifecycle(),
    clock,
    contacts: createFakeContacts(),
    DateTimePicker: props => <View testID="dateTimePicker" {...props} />,
    device: createFakeDevice(),
    faceFinder: createFakeFaceFinder(temporaryFiles),
    fileSharer: { shareTextFile: jest.fn(async () => {}) },
    haptics: { playEffect: jest.fn() },
    imageProcessor: createFakeImageProcessor(temporaryFiles, photoStore),
    keyValueStore: createFakeKeyValueStore(),
    photoPicker: createFakePhotoPicker(temporaryFiles),
    photoStore,
    qrScanner: createFakeQrScanner(),
    reminders: createFakeReminders(clock),
    screenWakeLock: createFakeScreenWakeLock(),
    stats: createStatsQueue(),
    temporaryFiles,
    textReader: createFakeTextReader(temporaryFiles),
  };
}
