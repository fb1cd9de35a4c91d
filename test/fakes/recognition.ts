import { getArea, getIntersection } from '../../src/domain/import/rectangles';

/** Lists the detections of a fake image; a crop shows those of its source, cut to its area. */
function listDetections(image, getDetections) {
  if (image.shouldFailDetection) {
    throw new Error('Simulated detection failure.');
  }
  if (!image.area) {
    return getDetections(image);
  }
  return listDetections(image.source, getDetections).flatMap(detection => {
    const box = getIntersection(detection.box, image.area);
    const origin = { x: box.x - image.area.x, y: box.y - image.area.y };
    return getArea(box) > 0
      ? [{ ...detection, box: { ...box, ...origin } }]
      : [];
  });
}

export function createFakeFaceFinder(temporaryFiles) {
  return {
    findFaces: async ({ uri }) =>
      listDetections(temporaryFiles.files.get(uri), ({ faces = [] }) =>
        faces.map(box => ({ box })),
      ).map(({ box }) => box),
  };
}

export function createFakeTextReader(temporaryFiles) {
  return {
    readLines: async ({ uri }) =>
      listDetections(temporaryFiles.files.get(uri), ({ lines = [] }) => lines),
  };
}
