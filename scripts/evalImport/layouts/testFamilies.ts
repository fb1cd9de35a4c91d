import { drawCards, type CardOptions } from './cards';
import {
  createChinesePerson,
  getEmail,
  getIdentifier,
  pickFrom,
  splitList,
  type PersonFactory,
} from './content';
import {
  onDesktop,
  onPhone,
  scrollContent,
  type DrawContent,
  type LayoutFamily,
} from './screen';
import { drawTable, drawTextList, getLabel } from './tables';
import {
  createTestPerson,
  drawBadgeSheet,
  drawLeaderboard,
  drawMasonry,
  drawMemberPane,
  drawOverlaidCards,
  drawSeatingPlan,
  INTERESTS,
} from './testScreens';

const createPerson = createTestPerson;
const getInterest = pickFrom(INTERESTS);
const getHometown = pickFrom(
  splitList(
    '江苏南京, 山东青岛, 台北, 广东深圳, 成都, 武汉, 高雄, 黑龙江, 苏州',
  ),
);

function drawPeople(options: Partial<CardOptions>): DrawContent {
  return drawCards({
    createPerson,
    side: 'right',
    count: [6, 11],
    photoSize: [40, 60],
    ...options,
  });
}

const createGivenNamePerson: PersonFactory = random => {
  const person = createPerson(random);
  const name = `${person.givenName} ${person.familyName.charAt(0).toUpperCase()}.`;
  return { ...person, name, label: name };
};

const createDoctor: PersonFactory = random => {
  const person = createPerson(random);
  const name = `${random.pickItem(['Dr.', 'Prof.', 'Ms'])} ${person.name}`;
  return { ...person, name, label: name };
};

const createBilingualPerson: PersonFactory = random => {
  const person = createChinesePerson(random);
  const name = `${createPerson(random).givenName} ${person.name}`;
  return { ...person, name, label: name };
};

/** Replaces the ink boxes with taller ones, as a recogniser that pads its lines returns. */
function padBoxes(createRoster: LayoutFamily): LayoutFamily {
  return random => {
    const roster = createRoster(random);
    const lines = roster.lines.map(({ text, box }) => {
      const padding = box.height * random.getFloat(0.05, 0.3);
      return {
        text,
        box: {
          x: box.x - padding,
          y: box.y - padding,
          width: box.width + 2 * padding,
          height: box.height + 2 * padding,
        },
      };
    });
    return { ...roster, lines };
  };
}

/** Held-out layouts: no rule has been changed in response to them. */
export const TEST_FAMILIES: Record<string, LayoutFamily> = {
  leaderboard: onPhone(drawLeaderboard),
  'badge-sheet': onDesktop(drawBadgeSheet),
  masonry: onDesktop(drawMasonry),
  'overlaid-cards': onPhone(drawOverlaidCards),
  'member-pane': onDesktop(drawMemberPane),
  'seating-plan': onDesktop(drawSeatingPlan),
  'faculty-cards': onDesktop(
    drawPeople({
      createPerson: createDoctor,
      columnCount: [2, 2],
      photoSize: [90, 130],
      photoAspectRatio: 1.3,
      isTopAligned: true,
      subtitles: [getInterest, getEmail, getIdentifier],
    }),
  ),
  'abbreviated-grid': onPhone(
    drawPeople({
      createPerson: createGivenNamePerson,
      side: 'below',
      columnCount: [4, 4],
      count: [10, 20],
      photoRate: 0.7,
    }),
  ),
  'eyebrow-grid': onDesktop(
    drawPeople({
      side: 'below',
      align: 'left',
      columnCount: [3, 4],
      photoSize: [170, 220],
      overline: getInterest,
    }),
  ),
  'scrolled-list': scrollContent(
    onPhone(drawPeople({ count: [14, 20], subtitles: [getInterest] })),
  ),
  'photo-at-right-cards': onDesktop(
    drawPeople({
      side: 'left',
      columnCount: [2, 2],
      photoSize: [64, 90],
      subtitles: [getInterest],
    }),
  ),
  'bilingual-list': onPhone(
    drawPeople({
      createPerson: createBilingualPerson,
      subtitles: [getHometown],
      photoRate: 0.7,
    }),
  ),
  'chinese-class-grid': onDesktop(
    drawPeople({
      createPerson: createChinesePerson,
      side: 'below',
      columnCount: [5, 7],
      count: [12, 28],
      photoSize: [90, 120],
      photoAspectRatio: 1.4,
      subtitles: [getHometown],
      subtitleScale: [0.85, 1],
    }),
  ),
  'padded-boxes': padBoxes(
    onPhone(drawPeople({ subtitles: [getInterest], photoRate: 0.7 })),
  ),
  'photo-last-table': onDesktop(
    drawTable({
      createPerson,
      isCentered: true,
      columns: [
        ['Hobby', getInterest],
        ['Who', getLabel],
        ['Mail', getEmail],
        ['', 'photo'],
      ],
    }),
  ),
  'lettered-list': onPhone(
    drawTextList({
      createPerson,
      subtitle: getInterest,
      getMarker: index => `${String.fromCharCode(97 + index)}) `,
    }),
  ),
};
