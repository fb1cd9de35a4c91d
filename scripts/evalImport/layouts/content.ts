import type { Random } from '../random';

export function splitList(text: string): string[] {
  return text.split(/,\s*/);
}

const GIVEN_NAMES =
  splitList(`Aaliyah, Abdul, Agnieszka, Ali, Amy, Anne-Marie, Arjun, Ben, Björn, Carlos,
  Chloé, Chinedu, Christopher, Dev, Diego, Ed, Emma, Eun-ji, Fatima, Gary, Giuseppe, Grace, Hiroshi, Hope,
  Ian, Isabella, Jo, José, Joy, Juan Pablo, Kai, Katarzyna, Lakshmi, Li, Mark, Mary Ann, May, Mohammed,
  Nia, Ngozi, Oscar, Peggy, Pradeep, Quinn, Rose, Ryan, Sam, Sasha, Stephanie, Thanh, Tom, Ursula, Wei,
  Will, Xavier, Yuki, Zara`);
const FAMILY_NAMES =
  splitList(`Abbott, Al-Farsi, Anderson, Bell, Brown, Chakraborty, Chen, Clement, Cook,
  D'Angelo, Day, de la Cruz, Diaz, Evans, Fleming, García López, Green, Gupta, Hall, Hernández, Ito,
  Jackson, Johansson, Kaur, King, Krishnamurthy, Le, Lee, Long, MacDonald, Murray, Nowak, O'Neill, Okafor,
  Page, Papadopoulos, Park, Price, Reyes, Rosenberg, Sato, Schmidt, Singh, Smith-Jones, Suzuki, Taylor,
  van der Berg, Wang, Washington, White, Wood, Wu, Xu, Young, Zhang`);
const CHINESE_SURNAMES = splitList(
  '王, 李, 张, 刘, 陈, 杨, 黄, 周, 林, 高, 郑, 方, 常, 金, 文, 許, 蕭, 賴, 鍾, 欧阳, 司马, 阚, 揭',
);
const CHINESE_GIVEN_NAMES =
  splitList(`伟, 娜, 敏, 强, 洋, 杰, 平, 子轩, 雨桐, 欣然, 国庆, 志明, 春梅, 一鸣,
  嘉欣, 文博, 思琪, 建华, 宗翰, 怡萱, 承翰, 淑惠, 小龙, 天宇`);

export const JOB_TITLES =
  splitList(`Product Designer, Software Engineer, Chief Executive Officer, VP of Growth,
  Barista, Brand Strategist, Talent Acquisition, Paralegal, Site Reliability, Pastry Chef, Postdoc,
  Account Director, Photographer, Head of People, Midwife, Quantity Surveyor, Copywriter, Data Scientist`);
export const COMPANIES =
  splitList(`Northwind, Blue Harbor, Contoso Ltd, Acme Robotics, Fabrikam, Juniper Capital,
  Initech, Red Maple Foods, Globex, Stark Industries, Oakridge University, Hooli, Morgan Hale, Vandelay`);
export const CITIES =
  splitList(`London, New York, San Francisco Bay Area, Hong Kong, Denver, São Paulo, Berlin,
  Cape Town, Greater Boston, Kuala Lumpur, Toronto, Los Angeles`);
export const STATUSES =
  splitList(`Active now, Out sick, Commuting, Hey there!, On holiday, Do not disturb,
  Seen 2h ago, Lunch, Battery about to die, Living my best life`);
export const SUBJECTS =
  splitList(`Biology, Computer Science, Economics, Fine Arts, History, Undeclared,
  Mechanical Engineering, English Literature, Nursing, Philosophy`);
export const CHINESE_ROLES = splitList(
  '产品经理, 设计师, 技术部, 运营, 高级工程师, 财务, 法务, 市场总监, 班长, 前端开发, 華東區, 金牌销售',
);
export const PAGE_TITLES =
  splitList(`People, Participants (24), Our Team, Book Circle, Autumn Retreat, Speakers,
  Class of 2031, Riverside Rowing, Members, Who's Coming, Cohort Seven, Lincoln High`);
export const MENU_ITEMS =
  splitList(`Home, Threads, Quizzes, Pages, Outcomes, Rubrics, My Network, Jobs, Drafts,
  Saved Items, Payroll, Org Chart, Benefits, Library, Google Drive, Insights, Feedback, Me, Wallet, Moments`);

export interface Person {
  givenName: string;
  familyName: string;
  /** The expected name. */
  name: string;
  /** The name as the screenshot shows it. */
  label: string;
}

export type PersonFactory = (random: Random) => Person;

export function createWesternPerson(random: Random): Person {
  const givenName = random.pickItem(GIVEN_NAMES);
  const familyName = random.pickItem(FAMILY_NAMES);
  const name = `${givenName} ${familyName}`;
  return { givenName, familyName, name, label: name };
}

export function createChinesePerson(random: Random): Person {
  const givenName = random.pickItem(CHINESE_GIVEN_NAMES);
  const familyName = random.pickItem(CHINESE_SURNAMES);
  const name = familyName + givenName;
  return { givenName, familyName, name, label: name };
}

/** Creates people whose name is shown, and expected, as `getName` returns it. */
export function mapName(
  getName: (person: Person, random: Random) => string,
): PersonFactory {
  return random => {
    const person = createWesternPerson(random);
    const name = getName(person, random);
    return { ...person, name, label: name };
  };
}

/** Creates people whose name is shown as `getLabel` returns it, and expected plain. */
export function mapLabel(
  getLabel: (person: Person, random: Random) => string,
): PersonFactory {
  return random => {
    const person = createWesternPerson(random);
    return { ...person, label: getLabel(person, random) };
  };
}

export function addSuffixes(
  probability: number,
  suffixes: string[],
): PersonFactory {
  return mapLabel(({ name }, random) =>
    random.getBoolean(probability) ? name + random.pickItem(suffixes) : name,
  );
}

export function mixFactories(...factories: PersonFactory[]): PersonFactory {
  return random => random.pickItem(factories)(random);
}

export const createInvertedPerson = mapLabel(
  person => `${person.familyName}, ${person.givenName}`,
);
export const createMononymPerson = mapName(person => person.givenName);
export const createUpperCasePerson = mapName(person =>
  person.name.toUpperCase(),
);
export const createLowerCasePerson = mapName(person =>
  person.name.toLowerCase(),
);

/** Returns the text of one field of `person`, or '' to omit it. */
export type Field = (random: Random, person: Person) => string;

export function pickFrom(values: string[], probability = 1): Field {
  return random =>
    random.getBoolean(probability) ? random.pickItem(values) : '';
}

export const getEmail: Field = (_, { familyName }) =>
  `${familyName.toLowerCase().replace(/\W/g, '')}@example.org`;
export const getIdentifier: Field = random =>
  String(random.getInteger(2030000, 2039999));
export const getHeadline: Field = random =>
  `${random.pickItem(JOB_TITLES)} at ${random.pickItem(COMPANIES)}`;
