import type { Services } from '..';
import { createStatsQueue } from '../stats';
import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { contacts } from './contacts';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { faceFinder } from './faceFinder';
import { fileSharer } from './fileSharer';
import { haptics } from './haptics';
import { imageProcessor } from './imageProcessor';
import { keyValueStore } from './keyValueStore';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { qrScanner } from './qrScanner';
import { reminders } from './reminders';
import { screenWakeLock } from './screenWakeLock';
import { temporaryFiles } from './temporaryFiles';
import { textReader } from './textReader';

export function createNativeServices(): Services {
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
    photoStore,
    qrScanner,
    reminders,
    screenWakeLock,
    stats: createStatsQueue(),
    temporaryFiles,
    textReader,
  };
}
