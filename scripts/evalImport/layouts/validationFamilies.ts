import { drawCards, type CardOptions } from './cards';
import {
  getIdentifier,
  pickFrom,
  type Person,
  type PersonFactory,
} from './content';
import {
  createValidationPerson,
  OCCUPATIONS,
  ORGANISATIONS,
} from './validationContent';
import {
  drawAgenda,
  drawAlternatingBiographies,
  drawCastList,
  drawCommentThread,
  drawInbox,
  drawLabelledRecords,
  drawOrganisationChart,
  drawSections,
  drawSpeakerView,
} from './validationScreens';
import {
  onDesktop,
  onPhone,
  type DrawContent,
  type LayoutFamily,
} from './screen';
import {
  drawTable,
  drawTextList,
  getFamilyName,
  getGivenName,
  getLabel,
} from './tables';
import { drawVideoGallery } from './videoGallery';

const createPerson = createValidationPerson;
const getOccupation = pickFrom(OCCUPATIONS);
const getOrganisation = pickFrom(ORGANISATIONS);

function withLabel(
  getText: (person: Person, number: number) => string,
): PersonFactory {
  return random => {
    const person = createPerson(random);
    return { ...person, label: getText(person, random.getInteger(1, 40)) };
  };
}

function drawPeople(options: Partial<CardOptions>): DrawContent {
  return drawCards({
    createPerson,
    side: 'right',
    count: [5, 10],
    photoSize: [40, 52],
    ...options,
  });
}

/** Layouts that were first held out, and whose errors then led to rule changes. */
export const VALIDATION_FAMILIES: Record<string, LayoutFamily> = {
  inbox: onPhone(drawInbox),
  agenda: onPhone(drawAgenda),
  'alternating-biographies': onDesktop(drawAlternatingBiographies),
  'organisation-chart': onDesktop(drawOrganisationChart),
  'speaker-view': onDesktop(drawSpeakerView),
  'labelled-records': onPhone(drawLabelledRecords),
  'comment-thread': onPhone(drawCommentThread),
  'cast-list': onPhone(drawCastList),
  'hosts-above-list': onPhone(
    drawSections(
      drawPeople({
        side: 'below',
        count: [2, 3],
        columnCount: [3, 3],
        photoSize: [72, 88],
      }),
      drawPeople({ subtitles: [getOrganisation] }),
    ),
  ),
  'squad-numbers': onPhone(
    drawPeople({
      createPerson: withLabel(({ name }, number) => `#${number} ${name}`),
      side: 'below',
      columnCount: [2, 2],
      photoSize: [120, 160],
      subtitles: [getOccupation],
    }),
  ),
  'handle-above-name': onPhone(
    drawPeople({
      overline: (random, { givenName }) =>
        `${givenName.toLowerCase()}${random.pickItem(['_x', '.draws', '92', ''])}`,
      subtitleScale: [1, 1],
      button: pickFrom(['Follow', 'Following']),
    }),
  ),
  'suggestion-cards': onDesktop(
    drawPeople({
      side: 'below',
      count: [8, 12],
      columnCount: [4, 5],
      photoRate: 0.45,
      photoSize: [88, 104],
      subtitles: [getOccupation, getOrganisation, () => 'Say Hello'],
    }),
  ),
  'gallery-right-captions': onDesktop(
    drawVideoGallery('right', 0.5, createPerson),
  ),
  'advisor-table': onDesktop(
    drawTable({
      createPerson,
      columns: [
        ['Learner', getLabel],
        ['Picture', 'photo'],
        ['Tutor', pickFrom(['Laura Voss', 'Peter Imrie', 'Sian Moss'])],
      ],
    }),
  ),
  'emergency-contact-sheet': onDesktop(
    drawTable({
      createPerson,
      columns: [
        ['No.', getIdentifier],
        ['Full Name', getLabel],
        ['Next of Kin', random => createPerson(random).name],
      ],
    }),
  ),
  'split-names-no-header': onDesktop(
    drawTable({
      createPerson,
      hasHeader: false,
      columns: [
        ['', getGivenName],
        ['', getFamilyName],
        ['', getOrganisation],
      ],
    }),
  ),
  'names-with-affiliations': onDesktop(
    drawTextList({
      createPerson: withLabel(
        ({ name }, number) =>
          `${name}, ${ORGANISATIONS[number % ORGANISATIONS.length]}`,
      ),
      columnCount: [1, 2],
    }),
  ),
  checklist: onPhone(
    drawTextList({
      createPerson,
      getMarker: index => (index % 3 ? '☐ ' : '☑ '),
      headings: ['Bus One', 'Late Arrivals'],
    }),
  ),
};
