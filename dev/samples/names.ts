const GIVEN_NAMES =
  'Amara Bruno Dana Omar Siobhán Keiko Rafael Camille Noor Tomás Priya Elliot Zoë Kwame Ingrid Mateo Yara Felix Leilani Anton Farah Jonas Imani Hugo Marisol Ravi Tessa Emeka Lucía Søren Hana Wendell Aisha Piotr Greta Idris Renée Callum Sunita Bo Olga'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Okonjo Marchetti Underhill Whitlock Zielinski Dufresne Pemberton Mensah Haddad Castellanos Raman Thornton Müller Boateng Lindqvist Navarro O’Brien Achterberg Kealoha Petrov Siddiqui Vance Adeyemi Laurent Quintero Nakamura Holloway Kowalczyk Fitzgerald Abara Nguyen Eriksen Demir Galloway Banerjee Moreau Tanaka Oyelaran Ashworth Rossi Kim Varga Ibrahim Cho Santos Weiss Bright'.split(
    ' ',
  );
const CHINESE_SURNAMES = Array.from('王陳李张林曾黃吕許周吴劉单郭蔡何謝');
const CHINESE_GIVEN_NAMES =
  '芳 怡君 浩然 晓明 雅婷 志偉 家豪 丽 欣妍 子涵 俊傑 静 冠宇 思远 淑芬 宇轩 佩珊 建国 詩涵 磊 美玲 嘉怡 承恩'.split(
    ' ',
  );

/** Every sixth name is Chinese. */
const CHINESE_NAME_PERIOD = 6;

export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number,
): Item {
  return items[index % items.length]!;
}

/** Returns an invented name. The list lengths are coprime, so names rarely repeat. */
export function createSampleName(index: number): string {
  if (index % CHINESE_NAME_PERIOD === CHINESE_NAME_PERIOD - 1) {
    const chineseIndex = Math.floor(index / CHINESE_NAME_PERIOD);
    return (
      getCyclicItem(CHINESE_SURNAMES, chineseIndex) +
      getCyclicItem(CHINESE_GIVEN_NAMES, chineseIndex)
    );
  }
  return `${getCyclicItem(GIVEN_NAMES, index)} ${getCyclicItem(FAMILY_NAMES, index)}`;
}
