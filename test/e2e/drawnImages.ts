import { pressAndChooseFiles, press } from './browser';

const SCREEN_SIZE = { width: 780, height: 1688 };
const ROW_HEIGHT = 150;
const AVATAR_SIDE = 112;

function createSvgFile({ width, height }, background, elements) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif">
    <rect width="100%" height="100%" fill="${background}"/>${elements.join('')}</svg>`;
  return {
    name: 'drawn.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(svg),
  };
}

/** Returns the SVG element of an illustrated portrait and the box of its face. */
async function drawPortrait(page, seed, x, y, side) {
  const uri = await page.evaluate(
    value => window.preview.createPortraitUri(value),
    seed,
  );
  const faceSide = side * 0.5;
  return {
    element: `<image href="${uri}" x="${x}" y="${y}" width="${side}" height="${side}"/>`,
    face: {
      x: x + side * 0.25,
      y: y + side * 0.2,
      width: faceSide,
      height: faceSide,
    },
  };
}

/** Draws portraits in a grid. The result has the `file` and its `faces`. */
export async function drawGroupPhoto(page, faceCount, columnCount) {
  const side = 300;
  const portraits = await Promise.all(
    Array.from({ length: faceCount }, (_, index) =>
      drawPortrait(
        page,
        `guest ${index}`,
        side * (index % columnCount),
        side * Math.floor(index / columnCount),
        side,
      ),
    ),
  );
  const size = {
    width: side * columnCount,
    height: side * Math.ceil(faceCount / columnCount),
  };
  const elements = portraits.map(({ element }) => element);
  return {
    file: createSvgFile(size, '#d1d4f9', elements),
    faces: portraits.map(({ face }) => face),
  };
}

/** Draws a list of `{ name, note, hasPhoto }`. The result has the `file`, `faces` and `lines`. */
export async function drawRoster(page, rows) {
  const faces = [];
  const lines = [];
  const elements = [];
  function drawText(text, y, fontSize, color) {
    const x = 176;
    const width = Math.min(text.length * fontSize * 0.55, 580);
    lines.push({ text, box: { x, y, width, height: fontSize } });
    elements.push(
      `<text x="${x}" y="${y + fontSize * 0.8}" font-size="${fontSize}" fill="${color}">${text}</text>`,
    );
  }
  for (const [index, { name, note, hasPhoto }] of rows.entries()) {
    const y = 200 + index * ROW_HEIGHT;
    if (hasPhoto) {
      const portrait = await drawPortrait(page, name, 32, y, AVATAR_SIDE);
      elements.push(portrait.element);
      faces.push(portrait.face);
    }
    drawText(name, y + 18, 36, '#111');
    if (note) {
      drawText(note, y + 68, 26, '#666');
    }
  }
  return { file: createSvgFile(SCREEN_SIZE, '#fff', elements), faces, lines };
}

/** Replaces recognition with the known contents of a drawn image. */
export function fixDetections(page, { faces, lines = [] }) {
  return page.evaluate(
    `window.preview.services.faceFinder.findFaces = async () => ${JSON.stringify(faces)};
     window.preview.services.textReader.readLines = async () => ${JSON.stringify(lines)};
     undefined`,
  );
}

/** Opens the Add sheet's `option` and answers the picker that it opens with `files`. */
export async function importFiles(page, option, files) {
  await press(page, 'People');
  await press(page, 'Add people');
  await pressAndChooseFiles(page, new RegExp(`^${option}`), files);
}
