import { fireEvent, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { flushUpdates, press } from './renderApp';

/** Dated the day on which the fake clock starts. */
export const OFFSITE = {
  code: 'K7Q2M9XA',
  name: 'Offsite',
  date: '2027-01-11',
};

export async function openScanner() {
  await press('People');
  await press('Swap cards');
  await press('Scan');
}

export async function openEvents() {
  await press('People');
  await press('Events');
}

/** Delivers one camera frame that holds `payload`. */
export async function scanCode(payload) {
  fireEvent(screen.getByTestId('scanner'), 'scan', payload);
  await flushUpdates();
}

export function getDisplayedPayload() {
  return screen.UNSAFE_getByType(QRCode).props.value;
}
