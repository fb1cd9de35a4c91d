import type { Random } from '../random';
import { splitList, type Person } from './content';

// None of these lists overlaps with the content of the development families.
const GIVEN_NAMES =
  splitList(`Adaeze, Alistair, Anouk, Bartosz, Blessing, Cian, Daniel, Darnell, Dilnoza, Efua,
  Eleni, Farid, Gwen, Hamza, Ilse, Jamal, Jessica, Ji-woo, Kalinda, Laura, Lars, Mahnoor, Maeve, Michael,
  Nkechi, Oksana, Paloma, Rahul, Saoirse, Seo-yeon, Summer, Tariq, Thandiwe, Tiago, Tuan, Ximena, Yosef`);
const FAMILY_NAMES =
  splitList(`Acheampong, Baptiste, Bishop, Çelik, Church, Dang, dos Santos, El-Amin, Fox,
  Grünwald, Hart, Ivanova, Jiménez, Kowal, Lam, Little, Manning, McBride, Ndlovu, Oh, Pereira Lima, Qureshi,
  Rivers, Sandberg, Subramanian, Tanaka-Reid, Usman, von Arx, Winter, Yamamoto, Zapata`);

export const OCCUPATIONS =
  splitList(`Goalkeeper, Left Wing, First Violin, Growth Hacker, Scrum Master,
  Clinical Pharmacist, Visiting Scholar, Land Agent, Sommelier, Principal Investigator, Stage Crew`);
export const ORGANISATIONS =
  splitList(`Harlow Finch, Kestrel Bio, Lumen, Pacific Crest, Tailspin Toys,
  Wingtip, Alder & Stone, Monash, Silver Birch, Deep Field AI, Nordbank, Trey Partners`);
export const TALKS =
  splitList(`Scaling Without Tears, Opening Remarks, Rust in Production, Fireside Chat,
  Why Maps Lie, Designing Calm Tools, Lightning Round, The Next Decade of Batteries, Beyond Dashboards`);
export const MESSAGES =
  splitList(`See you there, Thanks!, Sounds good, Photo, Can we move it to Friday?,
  Happy Birthday, ok, You: on my way, Voice message, Haha yes`);

export function createValidationPerson(random: Random): Person {
  const givenName = random.pickItem(GIVEN_NAMES);
  const familyName = random.pickItem(FAMILY_NAMES);
  const name = `${givenName} ${familyName}`;
  return { givenName, familyName, name, label: name };
}
