import type { Random } from '../random';
import { splitList, type Person } from './content';
import type { DrawContent } from './screen';
import { createSquare } from './validationScreens';

// None of these lists overlaps with the content of the other families.
const GIVEN_NAMES =
  splitList(`Abena, Aoife, Bilal, Caitlin, Chidi, Dalia, David, Esther, Femi, Gaurav, Harper, Hyun-woo,
  Imran, Jade, Kevin, Linh, Malik, Marisa, Nikolai, Orla, Parisa, Rhys, Sarah, Sipho, Tamar, Uche, Vivek, Wanjiru, Yara`);
const FAMILY_NAMES =
  splitList(`Adler, Bajwa, Brooks, Castillo, De Luca, Dlamini, Eze, Ford, Goldberg, Hill, Huang, Iyer,
  Jansen, Khan, Lindgren, Mwangi, Ng, O'Shea, Popescu, Rahman, Snow, St. Clair, Tran, van Dijk, West, Yildiz`);
export const INTERESTS =
  splitList(`Rock Climbing, Jazz Piano, Pottery, Loves dogs, Marine Biology, Chess, Street Food,
  Urban Planning, Trail Running, Film Noir, Board games and tea, Salsa`);

export function createTestPerson(random: Random): Person {
  const givenName = random.pickItem(GIVEN_NAMES);
  const familyName = random.pickItem(FAMILY_NAMES);
  const name = `${givenName} ${familyName}`;
  return { givenName, familyName, name, label: name };
}

export const drawLeaderboard: DrawContent = (canvas, { left, top, width }) => {
  const { random } = canvas;
  const count = random.getInteger(7, 12);
  for (let index = 0; index < count; index++) {
    const person = createTestPerson(random);
    const y = top + 20 + index * 52;
    canvas.drawText(String(index + 1), left + 8, y, {
      size: 15,
      align: 'center',
    });
    canvas.drawAvatar(person, createSquare(left + 30, y - 18, 36), 0.75);
    canvas.drawText(person.label, left + 78, y, { size: 15 });
    canvas.drawText(`${90 - index * 4} km`, left + width, y, {
      size: 15,
      align: 'right',
    });
  }
  return top + count * 52;
};

/** The given name is printed large, with the family name smaller below it. */
export const drawBadgeSheet: DrawContent = (canvas, { left, top }) => {
  const { random } = canvas;
  const count = random.getInteger(6, 9);
  for (let index = 0; index < count; index++) {
    const person = createTestPerson(random);
    const x = left + (index % 3) * 300;
    const y = top + Math.floor(index / 3) * 190;
    canvas.drawAvatar(person, createSquare(x, y + 20, 96), 1);
    canvas.drawText(person.givenName, x + 110, y + 44, {
      size: 26,
      isBold: true,
    });
    canvas.drawText(person.familyName, x + 110, y + 74, { size: 19 });
    canvas.drawText('VISITOR', x + 110, y + 108, { size: 12 });
  }
  return top + 570;
};

/** Columns of cards that differ in height, so that no rows form. */
export const drawMasonry: DrawContent = (canvas, { left, top }) => {
  const { random } = canvas;
  const bottoms = [0, 1, 2, 3].map(columnIndex => {
    const x = left + columnIndex * 230;
    let y = top;
    for (let index = 0; index < 3; index++) {
      const person = createTestPerson(random);
      const height = random.getFloat(170, 280);
      canvas.drawAvatar(person, { x, y, width: 210, height }, 0.95);
      canvas.drawText(person.label, x + 8, y + height + 18, {
        size: 16,
        isBold: true,
      });
      canvas.drawText(random.pickItem(INTERESTS), x + 8, y + height + 40, {
        size: 13,
      });
      y += height + 76;
    }
    return y;
  });
  return Math.max(...bottoms);
};

/** White text on the lower edge of each portrait. */
export const drawOverlaidCards: DrawContent = (
  canvas,
  { left, top, width },
) => {
  const { random } = canvas;
  const count = random.getInteger(4, 6);
  for (let index = 0; index < count; index++) {
    const person = createTestPerson(random);
    const photo = {
      x: left + ((index % 2) * width) / 2,
      y: top + Math.floor(index / 2) * 220,
      width: width / 2 - 8,
      height: 210,
    };
    canvas.expectPerson(person, canvas.drawFace(photo, [0.35, 0.6], 0.12));
    canvas.drawText(
      `${person.label}, ${random.getInteger(21, 60)}`,
      photo.x + 8,
      photo.y + 174,
      { size: 14, isBold: true },
    );
    canvas.drawText(random.pickItem(INTERESTS), photo.x + 8, photo.y + 193, {
      size: 12,
    });
  }
  return top + Math.ceil(count / 2) * 220;
};

/** A member pane at the right edge, beside a conversation without photos. */
export const drawMemberPane: DrawContent = (canvas, { left, top, width }) => {
  const { random } = canvas;
  const count = random.getInteger(6, 14);
  for (let index = 0; index < count; index++) {
    const person = createTestPerson(random);
    const y = top + index * 44;
    canvas.drawAvatar(person, createSquare(left + width - 220, y, 32), 0.6);
    canvas.drawText(person.label, left + width - 178, y + 16, { size: 14 });
    canvas.drawText(
      `Anyone up for ${random.pickItem(INTERESTS)} later?`,
      left,
      top + index * 37,
      { size: 15 },
    );
  }
  return top + count * 44;
};

/** Groups of names under table headings, without photos. */
export const drawSeatingPlan: DrawContent = (canvas, { left, top }) => {
  const { random } = canvas;
  for (let tableIndex = 0; tableIndex < 6; tableIndex++) {
    const x = left + 130 + (tableIndex % 3) * 280;
    const y = top + Math.floor(tableIndex / 3) * 230;
    canvas.drawText(`Table ${tableIndex + 1}`, x, y + 10, {
      size: 20,
      align: 'center',
    });
    for (let seat = random.getInteger(3, 6); seat > 0; seat--) {
      const person = createTestPerson(random);
      canvas.drawText(person.label, x, y + 20 + seat * 25, {
        size: 15,
        align: 'center',
      });
      canvas.expectPerson(person);
    }
  }
  return top + 460;
};
