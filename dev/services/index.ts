import type { Services } from '../../src/services';
import { createStatsQueue } from '../../src/services/stats';
import { contacts } from './contacts';
import { DateTimePicker } from './DateTimePicker';
import { appLifecycle, clock, device, haptics, screenWakeLock } from './device';
import { fileSharer } from './fileSharer';
import { imageProcessor, photoPicker } from './images';
import { qrScanner } from './qrScanner';
import { faceFinder, textReader } from './recognition';
import { reminders } from './reminders';
import { createPhotoStore, keyValueStore, temporaryFiles } from './storage';

export async function createPreviewServices(): Promise<Services> {
  return {
    appLifecycle,
    clock,
    contacts,
    DateTimePicker,
    device,
    faceFinder,
    fileSharer,
    haptics,
    imageProcessor,
    keyValueStore,
    photoPicker,
    photoStore: await createPhotoStore(),
    qrScanner,
    reminders,
    screenWakeLock,
    stats: createStatsQueue(),
    temporaryFiles,
    textReader,
  };
}
