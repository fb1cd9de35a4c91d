import type { Rating } from '../../domain/records';
import type { Tone } from '../../theme/tokens';

/** In display order. */
export const RATING_TONES: readonly { rating: Rating; tone: Tone }[] = [
  { rating: 'forgot', tone: 'danger' },
  { rating: 'hard', tone: 'slipping' },
  { rating: 'good', tone: 'solid' },
];
