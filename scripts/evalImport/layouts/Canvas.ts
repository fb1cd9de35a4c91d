import type { Rectangle, TextLine } from '../../../src/domain/geometry';
import type { Random } from '../random';
import type { AnnotatedRoster } from '../types';
import type { Person } from './content';

export type Alignment = 'left' | 'center' | 'right';

export interface TextStyle {
  size: number;
  align?: Alignment;
  isBold?: boolean;
}

// Helvetica's advances for a-z and A-Z, in hundredths of an em.
const LOWER_CASE_ADVANCES =
  '56 56 50 56 56 28 56 56 22 22 50 22 83 56 56 56 56 33 50 28 56 50 72 50 50 50';
const UPPER_CASE_ADVANCES =
  '67 67 72 72 67 61 78 72 28 50 67 56 83 72 78 67 78 72 67 61 72 67 94 67 67 61';
const ADVANCES = new Map(
  `${LOWER_CASE_ADVANCES} ${UPPER_CASE_ADVANCES}`
    .split(' ')
    .map((advance, index) => [
      'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'[index],
      Number(advance) / 100,
    ]),
);
const HAN = /[\u3400-\u9fff]/;
const ALIGNMENT_SHIFTS = { left: 0, center: 0.5, right: 1 };

function getAdvance(character: string): number {
  if (HAN.test(character)) {
    return 1;
  }
  return (
    ADVANCES.get(character) ?? (/[ .,:'|·-]/.test(character) ? 0.28 : 0.56)
  );
}

/** Returns the extent of the ink above and below the baseline, in em. */
function getInkExtent(text: string): [ascent: number, descent: number] {
  if (HAN.test(text)) {
    return [0.84, 0.1];
  }
  const ascent = /[À-Ý]/.test(text)
    ? 0.92
    : /[A-Z\dbdfhijklt]/.test(text)
      ? 0.73
      : 0.53;
  const descent = /[gjpqy()@]/.test(text)
    ? 0.21
    : text.includes(',')
      ? 0.14
      : 0;
  return [ascent, descent];
}

/** Records the recognition results of a mock screen. Arguments are in points. */
export class Canvas {
  private readonly faces: Rectangle[] = [];
  private readonly lines: TextLine[] = [];
  private readonly people: { name: string; face: Rectangle | null }[] = [];
  private readonly scale: number;
  private readonly typefaceWidth: number;
  private readonly spacesHanCharacters: boolean;
  private bottom = 0;

  constructor(
    readonly random: Random,
    readonly width: number,
  ) {
    this.scale = random.pickItem(width < 600 ? [2, 2.625, 3] : [1, 1.5, 2]);
    this.typefaceWidth = random.getFloat(0.88, 1.12);
    this.spacesHanCharacters = random.getBoolean(0.4);
  }

  measureText(text: string, { size, isBold }: TextStyle): number {
    const advance = Array.from(text, getAdvance).reduce(
      (sum, value) => sum + value,
      0,
    );
    return (
      advance *
      size *
      (HAN.test(text) ? 1 : this.typefaceWidth * (isBold ? 1.06 : 1))
    );
  }

  /** Draws one line with the middle of its capitals at `y`. */
  drawText(text: string, x: number, y: number, style: TextStyle): void {
    if (text === '') {
      return;
    }
    const { size, align = 'left' } = style;
    const width = this.measureText(text, style);
    const [ascent, descent] = getInkExtent(text);
    this.lines.push({
      text: this.spacesHanCharacters
        ? text.replace(/([\u3400-\u9fff])(?=[\u3400-\u9fff])/g, '$1 ')
        : text,
      box: this.createBox(
        x - width * ALIGNMENT_SHIFTS[align],
        y + (0.36 - ascent) * size,
        width,
        (ascent + descent) * size,
      ),
    });
  }

  wrapText(text: string, maxWidth: number, style: TextStyle): string[] {
    const lines: string[] = [];
    for (const word of text.split(' ').filter(Boolean)) {
      const joined = `${lines.at(-1)} ${word}`;
      if (lines.length > 0 && this.measureText(joined, style) <= maxWidth) {
        lines[lines.length - 1] = joined;
      } else {
        lines.push(word);
      }
    }
    return lines;
  }

  /** Draws a face smaller than its `photo` and off its centre. */
  drawFace(
    photo: Rectangle,
    sizeRange = [0.45, 0.68],
    drift = 0.06,
  ): Rectangle {
    const size =
      Math.min(photo.width, photo.height) * this.random.getFloat(...sizeRange);
    const face = this.createBox(
      photo.x +
        photo.width * (0.5 + this.random.getFloat(-drift, drift)) -
        size / 2,
      photo.y +
        photo.height * (0.44 + this.random.getFloat(-drift, drift)) -
        size / 2,
      size,
      size * this.random.getFloat(0.95, 1.1),
    );
    this.faces.push(face);
    return face;
  }

  drawInitials({ givenName, familyName }: Person, photo: Rectangle): void {
    this.drawText(
      HAN.test(givenName)
        ? givenName
        : (givenName.charAt(0) + familyName.charAt(0)).toUpperCase(),
      photo.x + photo.width / 2,
      photo.y + photo.height / 2,
      { size: Math.min(photo.height * 0.36, 40), align: 'center' },
    );
  }

  /** Draws a photo with probability `photoRate`, else initials, and expects `person`. */
  drawAvatar(person: Person, photo: Rectangle, photoRate: number): void {
    const hasPhoto = this.random.getBoolean(photoRate);
    if (!hasPhoto) {
      this.drawInitials(person, photo);
    }
    this.expectPerson(person, hasPhoto ? this.drawFace(photo) : null);
  }

  expectPerson({ name }: Person, face: Rectangle | null = null): void {
    this.people.push({ name, face });
  }

  toRoster(): AnnotatedRoster {
    const faces = this.random.shuffleItems(this.faces);
    return {
      width: Math.round(this.width * this.scale),
      height: Math.round(this.bottom + 20 * this.scale),
      faces,
      lines: this.random.shuffleItems(this.lines),
      expected: this.people.map(({ name, face }) => ({
        name,
        faceIndex: face && faces.indexOf(face),
      })),
    };
  }

  /** Converts to pixels and moves each edge by up to 1 px, or 2 px on a dense screen. */
  private createBox(
    x: number,
    y: number,
    width: number,
    height: number,
  ): Rectangle {
    const jitter = this.scale < 2 ? 1 : 2;
    const toPixels = (value: number): number =>
      Math.round(value * this.scale + this.random.getFloat(-jitter, jitter));
    const [left, top, right, bottom] = [
      toPixels(x),
      toPixels(y),
      toPixels(x + width),
      toPixels(y + height),
    ];
    this.bottom = Math.max(this.bottom, bottom);
    return {
      x: left,
      y: top,
      width: Math.max(right - left, 1),
      height: Math.max(bottom - top, 1),
    };
  }
}
