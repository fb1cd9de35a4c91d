import { render, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { Path } from 'react-native-svg';
import { createJpegBase64 } from '../../../test/jpeg';
import { encodeCardPayload } from '../../domain/qr';
import '../../i18n';
import { QrCard } from './QrCard';

test.each([
  ['the shortest card', encodeCardPayload({ name: 'A', note: '' })],
  // Digits take the fewest modules per byte.
  [
    'a card of digits',
    encodeCardPayload({ name: '7'.repeat(80), note: '7'.repeat(140) }),
  ],
  [
    'a card with a photo',
    encodeCardPayload(
      { name: '林美', note: '' },
      createJpegBase64({ scanByteCount: 1450 }),
    ),
  ],
])('%s has a margin of at least four modules', (_, payload) => {
  render(<QrCard title="" subtitle="" codeLabel="Code" payload={payload} />);
  const moduleSide = screen.UNSAFE_getByType(Path).props.strokeWidth;
  expect(
    screen.UNSAFE_getByType(QRCode).props.quietZone,
  ).toBeGreaterThanOrEqual(4 * moduleSide);
});
