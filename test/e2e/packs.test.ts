import { readFile } from 'node:fs/promises';
import { openApp, press, typeText, waitForText } from './browser';

const CAPITALS =
  `Argentina:Buenos Aires|Australia:Canberra|Austria:Vienna|Belgium:Brussels|Brazil:Brasília
Canada:Ottawa|Chad:N’Djamena|Chile:Santiago|Colombia:Bogotá|Cuba:Havana
Denmark:Copenhagen|Egypt:Cairo|Ethiopia:Addis Ababa|Finland:Helsinki|France:Paris
Germany:Berlin|Ghana:Accra|Greece:Athens|Guinea-Bissau:Bissau|Hungary:Budapest
Iceland:Reykjavík|India:New Delhi|Ireland:Dublin|Italy:Rome|Jamaica:Kingston
Kenya:Nairobi|Korea, South:Seoul|Malaysia:Kuala Lumpur|Mexico:Mexico City|Morocco:Rabat
Nepal:Kathmandu|New Zealand:Wellington|Nigeria:Abuja|Norway:Oslo|Peru:Lima
Philippines:Manila|Poland:Warsaw|Portugal:Lisbon|Romania:Bucharest|Senegal:Dakar
Spain:Madrid|Sweden:Stockholm|Thailand:Bangkok|Türkiye:Ankara|Uganda:Kampala
United States:Washington, D.C.|Uruguay:Montevideo|Vietnam:Hanoi|中国:北京|日本:東京`
    .split(/[|\n]/)
    .map(pair => pair.split(':'));
const SESSION_SIZE = 20;

async function createPack(page) {
  await press(page, 'Packs');
  await press(page, 'New pack');
  await typeText(page, 'Title', 'World capitals');
  await press(page, 'Create pack');
}

async function pasteCapitals(page) {
  await press(page, 'Paste a list');
  const spreadsheetText = [['Country', 'Capital'], ...CAPITALS]
    .map(cells => cells.join('\t'))
    .join('\r\n');
  await typeText(page, 'Your list', spreadsheetText);
  await press(page, 'Preview');
  await press(page, 'Save 50 items');
}

test('a pack of 50 pasted capitals can be practised and exported', async () => {
  const page = await openApp();
  await createPack(page);
  await pasteCapitals(page);

  await press(page, 'Practise · 50 due');
  for (let index = 0; index < SESSION_SIZE; index += 1) {
    await press(page, 'Reveal');
    await press(page, 'Got it');
  }
  await press(page, 'Done');
  await waitForText(page, '30 due now');

  await press(page, 'Back');
  await press(page, 'You');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByLabel(/^Export text/).click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toContain('World capitals');
  expect(CAPITALS.flat().filter(cell => !text.includes(cell))).toEqual([]);
});

test('"Save and add another" moves the focus to the prompt', async () => {
  const page = await openApp();
  await createPack(page);
  await press(page, 'Add item');
  await typeText(page, 'Prompt', 'Peru');
  await typeText(page, 'Answer', 'Lima');
  await press(page, 'Save and add another');
  const focusedField = page.locator('textarea:focus');
  expect(await focusedField.getAttribute('aria-label')).toBe('Prompt');
});
