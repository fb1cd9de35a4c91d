import { drawCards, type CardOptions } from './cards';
import {
  addSuffixes,
  CHINESE_ROLES,
  CITIES,
  COMPANIES,
  createChinesePerson,
  createInvertedPerson,
  createLowerCasePerson,
  createMononymPerson,
  createUpperCasePerson,
  createWesternPerson,
  getEmail,
  getHeadline,
  getIdentifier,
  JOB_TITLES,
  mixFactories,
  pickFrom,
  STATUSES,
  SUBJECTS,
} from './content';
import {
  onDesktop,
  onPhone,
  scrollContent,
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

const getJobTitle = pickFrom(JOB_TITLES);
const getCompany = pickFrom(COMPANIES);
const getCity = pickFrom(CITIES);
const getSubject = pickFrom(SUBJECTS);
const getChineseRole = pickFrom(CHINESE_ROLES);
const HEADINGS = [
  'Admins',
  'Starred',
  'In this call',
  'Red Team',
  'Also Invited',
  'Sopranos',
];

function drawList(options: Partial<CardOptions>): DrawContent {
  return drawCards({
    side: 'right',
    count: [6, 12],
    photoSize: [36, 56],
    ...options,
  });
}

function drawGrid(options: Partial<CardOptions>): DrawContent {
  return drawCards({
    side: 'below',
    count: [7, 18],
    columnCount: [3, 6],
    photoSize: [90, 170],
    ...options,
  });
}

/** The layouts that the rules were developed against. */
export const DEVELOPMENT_FAMILIES: Record<string, LayoutFamily> = {
  'plain-contacts': onPhone(drawList({ photoSize: [28, 44], count: [8, 16] })),
  'chat-statuses': onPhone(
    drawList({ subtitles: [pickFrom(STATUSES, 0.6)], headings: HEADINGS }),
  ),
  'participant-pane': onPhone(
    drawList({
      createPerson: addSuffixes(0.4, [
        ' (Host, me)',
        ' (he/him)',
        ' she/her',
        ' | Northwind',
      ]),
      photoSize: [28, 36],
      photoRate: 0.5,
      headings: HEADINGS,
    }),
  ),
  'professional-search': onDesktop(
    drawList({
      createPerson: addSuffixes(0.9, [
        ' • 2nd',
        ' · 3rd+',
        ', MBA • 1st',
        ', Ph.D.',
      ]),
      subtitles: [
        getHeadline,
        getCity,
        pickFrom(['12 mutual connections'], 0.5),
      ],
      subtitleScale: [0.85, 1],
      button: pickFrom(['Connect', 'Follow']),
      isTopAligned: true,
    }),
  ),
  'company-subtitles': onPhone(
    drawList({ subtitles: [getCompany], subtitleScale: [0.85, 1] }),
  ),
  'title-above-name': onPhone(
    drawList({ overline: getJobTitle, subtitles: [pickFrom(COMPANIES, 0.5)] }),
  ),
  'right-aligned': onPhone(
    drawList({ side: 'left', align: 'right', subtitles: [getCity] }),
  ),
  'two-column-cards': onDesktop(
    drawList({
      columnCount: [2, 3],
      photoSize: [56, 110],
      subtitles: [getJobTitle, getEmail],
    }),
  ),
  'few-people': onPhone(drawList({ count: [2, 3], subtitles: [getJobTitle] })),
  'mostly-initials': onPhone(
    drawList({ photoRate: 0.15, subtitles: [getJobTitle] }),
  ),
  'upper-case': onPhone(
    drawList({ createPerson: createUpperCasePerson, subtitles: [getCompany] }),
  ),
  'mixed-case-mononyms': onPhone(
    drawList({
      createPerson: mixFactories(
        createLowerCasePerson,
        createMononymPerson,
        createWesternPerson,
      ),
      subtitles: [pickFrom(STATUSES, 0.5)],
    }),
  ),
  'chinese-list': onPhone(
    drawList({
      createPerson: createChinesePerson,
      subtitles: [getChineseRole],
      photoRate: 0.6,
    }),
  ),
  'member-grid': onPhone(
    drawGrid({
      createPerson: mixFactories(
        createChinesePerson,
        createChinesePerson,
        createMononymPerson,
      ),
      columnCount: [4, 5],
      count: [9, 30],
      photoSize: [48, 58],
      photoRate: 0.65,
    }),
  ),
  'phone-grid': onPhone(
    drawGrid({ columnCount: [2, 4], photoSize: [64, 110] }),
  ),
  'course-grid': onDesktop(
    drawGrid({
      createPerson: createInvertedPerson,
      subtitles: [getIdentifier, getSubject],
      photoAspectRatio: 1.25,
    }),
  ),
  'speaker-page': onDesktop(
    drawGrid({
      createPerson: addSuffixes(0.2, [', PhD', ', MD, MPH']),
      columnCount: [3, 4],
      align: 'left',
      photoSize: [180, 240],
      subtitles: [getJobTitle, getCompany],
    }),
  ),
  yearbook: onDesktop(
    drawGrid({
      createPerson: createUpperCasePerson,
      columnCount: [7, 9],
      count: [14, 36],
      photoAspectRatio: 1.3,
    }),
  ),
  'scrolled-grid': scrollContent(
    onDesktop(
      drawGrid({ count: [16, 28], columnCount: [4, 5], photoAspectRatio: 1.2 }),
    ),
  ),
  'name-above-photo': onDesktop(drawGrid({ side: 'above' })),
  'single-profile': onPhone(
    drawGrid({
      count: [1, 1],
      columnCount: [1, 1],
      photoRate: 1,
      subtitles: [getJobTitle, getCompany, getCity],
    }),
  ),
  'gallery-left-captions': onDesktop(drawVideoGallery('left', 0.75)),
  'gallery-centred-captions': onPhone(drawVideoGallery('center', 0.75)),
  'photo-table': onDesktop(
    drawTable({
      columns: [
        ['ID', getIdentifier],
        ['Photo', 'photo'],
        ['Student', getLabel],
        ['Major', getSubject],
        ['City', getCity],
      ],
    }),
  ),
  'photo-table-split-names': onDesktop(
    drawTable({
      columns: [
        ['', 'photo'],
        ['Last name', getFamilyName],
        ['First name', getGivenName],
        ['Email', getEmail],
      ],
    }),
  ),
  spreadsheet: onDesktop(
    drawTable({
      columns: [
        ['Company', getCompany],
        ['Name', getLabel],
        ['Title', getJobTitle],
        ['Email', getEmail],
      ],
    }),
  ),
  'spreadsheet-split-names': onDesktop(
    drawTable({
      columns: [
        ['First Name', getGivenName],
        ['Surname', getFamilyName],
        ['Office', getCity],
      ],
    }),
  ),
  'spreadsheet-no-header': onDesktop(
    drawTable({
      hasHeader: false,
      createPerson: createInvertedPerson,
      columns: [
        ['', getIdentifier],
        ['', getLabel],
        ['', getSubject],
      ],
    }),
  ),
  'chinese-table': onDesktop(
    drawTable({
      createPerson: createChinesePerson,
      isCentered: true,
      columns: [
        ['学号', getIdentifier],
        ['姓名', getLabel],
        ['职务', getChineseRole],
      ],
    }),
  ),
  'text-plain': onPhone(drawTextList({ rowCount: [3, 20] })),
  'text-bullets': onPhone(
    drawTextList({
      getMarker: () => '• ',
      createPerson: addSuffixes(0.5, [' - Treasurer', ' (vegan)', ' – Globex']),
    }),
  ),
  'text-sections': onPhone(drawTextList({ headings: HEADINGS })),
  'text-subtitles': onPhone(drawTextList({ subtitle: getCompany })),
  'text-columns': onDesktop(drawTextList({ columnCount: [2, 4] })),
  'text-chinese-numbered': onPhone(
    drawTextList({
      createPerson: createChinesePerson,
      columnCount: [1, 2],
      getMarker: index => `${index + 1}、`,
    }),
  ),
};
