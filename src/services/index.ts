import type { Contacts } from './contacts';
import type { AppLifecycle, Clock, Device, Haptics } from './device';
import type { DateTimePicker } from './dateTimePicker';
import type { FileSharer } from './fileSharer';
import type { ImageProcessor, PhotoPicker } from './images';
import type { QrScanner, ScreenWakeLock } from './qrScanner';
import type { FaceFinder, TextReader } from './recognition';
import type { Reminders } from './reminders';
import type { Stats } from './stats';
import type { KeyValueStore, PhotoStore, TemporaryFiles } from './storage';

/** Everything outside JavaScript. An entry point hands one to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  clock: Clock;
  contacts: Contacts;
  DateTimePicker: DateTimePicker;
  device: Device;
  faceFinder: FaceFinder;
  fileSharer: FileSharer;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  qrScanner: QrScanner;
  reminders: Reminders;
  screenWakeLock: ScreenWakeLock;
  stats: Stats;
  temporaryFiles: TemporaryFiles;
  textReader: TextReader;
}
