import * as avataaars from '@dicebear/avataaars';
import { createAvatar } from '@dicebear/core';

/** Returns the data URI of an SVG portrait (Avataaars by Pablo Stanley, free for any use). */
export function createPortraitUri(seed: string): string {
  return createAvatar(avataaars, {
    seed,
    size: 512,
    backgroundColor: [
      'b6e3f4',
      'c0aede',
      'd1d4f9',
      'ffd5dc',
      'ffdfbf',
      'c7ebd1',
    ],
    hairColor: ['2c1b18', '4a312c', '724133', 'a55728', 'b58143', 'd6b370'],
    hatColor: ['25557c', '262e33', '929598', '5199e4'],
    facialHairColor: ['2c1b18', '4a312c'],
    top: [
      'bob',
      'bun',
      'curly',
      'curvy',
      'dreads01',
      'fro',
      'hijab',
      'longButNotTooLong',
      'miaWallace',
      'shortCurly',
      'shortFlat',
      'shortRound',
      'shortWaved',
      'straight01',
      'straight02',
      'theCaesar',
    ],
    eyes: ['default', 'happy', 'squint'],
    eyebrows: ['default', 'defaultNatural', 'raisedExcitedNatural'],
    mouth: ['smile', 'default', 'twinkle'],
    accessories: ['prescription01', 'prescription02', 'round'],
    clothing: [
      'blazerAndShirt',
      'blazerAndSweater',
      'collarAndSweater',
      'hoodie',
      'shirtCrewNeck',
    ],
    skinColor: ['614335', 'ae5d29', 'd08b5b', 'edb98a', 'ffdbb4'],
  }).toDataUri();
}
