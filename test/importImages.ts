import { press, renderApp } from './renderApp';

const ROW_HEIGHT = 140;

export function createGroupPhoto(faceCount) {
  const faces = Array.from({ length: faceCount }, (_, index) => ({
    x: 400 + index * 1400,
    y: 800,
    width: 600,
    height: 600,
  }));
  return { width: 1400 * Math.max(faceCount, 2), height: 3000, faces };
}

/** A list with an avatar on the left of each name. */
export function createRosterScreenshot(names) {
  const tops = names.map((_, index) => 300 + index * ROW_HEIGHT);
  return {
    width: 780,
    height: Math.max(1600, 500 + names.length * ROW_HEIGHT),
    faces: tops.map(y => ({ x: 50, y, width: 60, height: 60 })),
    lines: names.map((text, index) => ({
      text,
      box: { x: 160, y: tops[index] + 14, width: 16 * text.length, height: 30 },
    })),
  };
}

async function openImport(label, images, seed) {
  const services = await renderApp(seed);
  services.photoPicker.queueResult(images);
  await press('People');
  await press('Add people');
  await press(label);
  return services;
}

/** Opens From photos, whose picker returns `images`. */
export function importPhotos(images, seed) {
  return openImport(/^From photos/, images, seed);
}

/** Opens From list screenshot, whose picker returns `images`. */
export function importScreenshots(images, seed) {
  return openImport(/^From list screenshot/, images, seed);
}
