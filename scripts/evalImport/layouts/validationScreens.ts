import type { Rectangle } from '../../../src/domain/geometry';
import {
  createValidationPerson,
  MESSAGES,
  OCCUPATIONS,
  ORGANISATIONS,
  TALKS,
} from './validationContent';
import type { DrawContent } from './screen';

export function createSquare(x: number, y: number, side: number): Rectangle {
  return { x, y, width: side, height: side };
}

/** Draws `upper`, a section heading, then `lower`. */
export function drawSections(
  upper: DrawContent,
  lower: DrawContent,
): DrawContent {
  return (canvas, area) => {
    const y = upper(canvas, area);
    canvas.drawText('Everyone Else', area.left, y + 16, {
      size: 15,
      isBold: true,
    });
    return lower(canvas, { ...area, top: y + 44 });
  };
}

export const drawInbox: DrawContent = (canvas, { left, top, width }) => {
  const { random } = canvas;
  const count = random.getInteger(6, 10);
  for (let index = 0; index < count; index++) {
    const person = createValidationPerson(random);
    const y = top + index * 74;
    canvas.drawAvatar(person, createSquare(left, y, 52), 0.7);
    canvas.drawText(person.label, left + 64, y + 14, {
      size: 16,
      isBold: true,
    });
    canvas.drawText(
      random.pickItem(['Monday', 'Tuesday', '11:05', 'Yesterday']),
      left + width,
      y + 14,
      { size: 14, align: 'right' },
    );
    canvas.drawText(random.pickItem(MESSAGES), left + 64, y + 37, { size: 15 });
  }
  return top + count * 74;
};

/** The talk title is larger than the speaker's name. */
export const drawAgenda: DrawContent = (canvas, { left, top }) => {
  const { random } = canvas;
  const talks = random.shuffleItems(TALKS).slice(0, random.getInteger(4, 7));
  talks.forEach((talk, index) => {
    const person = createValidationPerson(random);
    const y = top + index * 118;
    canvas.drawText(`${9 + index}:00`, left, y + 8, { size: 12 });
    canvas.drawText(talk, left, y + 30, { size: 18, isBold: true });
    canvas.drawAvatar(person, createSquare(left, y + 52, 36), 0.9);
    canvas.drawText(person.label, left + 46, y + 62, { size: 14 });
    canvas.drawText(random.pickItem(ORGANISATIONS), left + 46, y + 80, {
      size: 12,
    });
  });
  return top + talks.length * 118;
};

/** The photo changes sides from one person to the next. */
export const drawAlternatingBiographies: DrawContent = (
  canvas,
  { left, top },
) => {
  const { random } = canvas;
  const count = random.getInteger(3, 6);
  for (let index = 0; index < count; index++) {
    const person = createValidationPerson(random);
    const y = top + index * 230;
    const [photoX, textX] =
      index % 2 === 0 ? [left, left + 220] : [left + 560, left];
    canvas.drawAvatar(person, createSquare(photoX, y, 190), 1);
    canvas.drawText(person.label, textX, y + 30, { size: 24, isBold: true });
    canvas.drawText(random.pickItem(OCCUPATIONS), textX, y + 62, { size: 16 });
    canvas.drawText(
      `${person.givenName} joined us after ten years abroad and now looks`,
      textX,
      y + 100,
      { size: 15 },
    );
    canvas.drawText('after our work in the region.', textX, y + 122, {
      size: 15,
    });
  }
  return top + count * 230;
};

export const drawOrganisationChart: DrawContent = (
  canvas,
  { left, top, width },
) => {
  const { random } = canvas;
  [1, random.getInteger(2, 3), random.getInteger(4, 6)].forEach(
    (count, level) => {
      for (let index = 0; index < count; index++) {
        const person = createValidationPerson(random);
        const x = left + ((index + 0.5) * width) / count;
        const y = top + level * 190;
        canvas.drawAvatar(person, createSquare(x - 32, y, 64), 0.85);
        canvas.drawText(person.label, x, y + 82, {
          size: 13,
          isBold: true,
          align: 'center',
        });
        canvas.drawText(random.pickItem(OCCUPATIONS), x, y + 100, {
          size: 11,
          align: 'center',
        });
      }
    },
  );
  return top + 570;
};

/** A strip of small video tiles above one large tile. */
export const drawSpeakerView: DrawContent = (canvas, { left, top }) => {
  const { random } = canvas;
  const tiles = Array.from({ length: random.getInteger(3, 5) }, (_, index) => ({
    x: left + index * 184,
    y: top,
    width: 180,
    height: 102,
  }));
  for (const tile of [
    ...tiles,
    { x: left, y: top + 110, width: 916, height: 515 },
  ]) {
    const person = createValidationPerson(random);
    canvas.expectPerson(person, canvas.drawFace(tile, [0.3, 0.45], 0.1));
    canvas.drawText(person.label, tile.x + 6, tile.y + tile.height - 11, {
      size: 11,
    });
  }
  return top + 625;
};

/** Each card lists labelled values beside the photo. */
export const drawLabelledRecords: DrawContent = (canvas, { left, top }) => {
  const { random } = canvas;
  const count = random.getInteger(3, 6);
  for (let index = 0; index < count; index++) {
    const person = createValidationPerson(random);
    const y = top + index * 112;
    canvas.drawAvatar(person, createSquare(left, y, 84), 0.9);
    [
      `Name: ${person.label}`,
      `Position: ${random.pickItem(OCCUPATIONS)}`,
      `Locker: ${index + 31}`,
    ].forEach((text, lineIndex) =>
      canvas.drawText(text, left + 98, y + 16 + lineIndex * 22, { size: 14 }),
    );
  }
  return top + count * 112;
};

/** Replies are indented, and comments differ in length. */
export const drawCommentThread: DrawContent = (canvas, { left, top }) => {
  const { random } = canvas;
  let y = top;
  for (let remaining = random.getInteger(5, 8); remaining > 0; remaining--) {
    const person = createValidationPerson(random);
    const x = left + (y > top && random.getBoolean(0.35) ? 44 : 0);
    canvas.drawAvatar(person, createSquare(x, y, 34), 0.8);
    canvas.drawText(`${person.label} · ${remaining}h`, x + 44, y + 9, {
      size: 13,
      isBold: true,
    });
    const lineCount = random.getInteger(1, 3);
    for (let line = 1; line <= lineCount; line++) {
      canvas.drawText(random.pickItem(MESSAGES), x + 44, y + 10 + line * 20, {
        size: 15,
      });
    }
    y += 48 + lineCount * 20;
  }
  return y;
};

/** A centred programme without photos. */
export const drawCastList: DrawContent = (canvas, { left, top, width }) => {
  const { random } = canvas;
  const count = random.getInteger(5, 10);
  for (let index = 0; index < count; index++) {
    const person = createValidationPerson(random);
    const y = top + 10 + index * 60;
    canvas.drawText(
      random.pickItem(OCCUPATIONS).toUpperCase(),
      left + width / 2,
      y,
      { size: 11, align: 'center' },
    );
    canvas.drawText(person.label, left + width / 2, y + 20, {
      size: 17,
      align: 'center',
    });
    canvas.expectPerson(person);
  }
  return top + count * 60;
};
