import { writeFile } from 'node:fs/promises';

const GAP = 12;

/** Writes `rows` of `{ caption, image }` cells to `filePath` as one PNG. */
export async function writeContactSheet(browser, rows, filePath) {
  function renderCell({ caption, image }) {
    return `<div>${caption}<br><img src="data:image/png;base64,${image.toString('base64')}"></div>`;
  }
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main { width: max-content; padding: ${GAP}px; background: #94a3b8; font: 16px sans-serif }
      section { display: flex; gap: ${GAP}px; margin-bottom: ${GAP}px }
    </style>
    <main>${rows.map(cells => `<section>${cells.map(renderCell).join('')}</section>`).join('')}</main>`);
  await writeFile(filePath, await page.locator('main').screenshot());
  await page.close();
}
