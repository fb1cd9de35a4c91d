import type { Rectangle, TextLine } from '../../domain/geometry';
import { AVATAR_CROP_SCALE, getFaceCrop } from '../../domain/import/faceCrop';
import {
  listTiles,
  mergeTileDetections,
  type TileDetections,
} from '../../domain/import/tiles';
import { suggestRosterRows } from '../../domain/roster';
import type { LocalImage } from '../../services/images';
import type { RecognitionJob, SuggestPeople } from './suggestions';

/** Detectors downscale their input, which would erase the rows of a tall capture. */
async function detectInTiles(
  { services, workspace, signal, reportProgress }: RecognitionJob,
  image: LocalImage,
): Promise<{
  faces: Rectangle[];
  lines: TextLine[];
  hasDetectorFailed: boolean;
}> {
  const tiles = listTiles(image);
  const faceResults: TileDetections<{ box: Rectangle }>[] = [];
  const lineResults: TileDetections<TextLine>[] = [];
  let hasDetectorFailed = false;
  function recordFailure() {
    hasDetectorFailed = true;
    return [];
  }
  for (const tile of tiles) {
    if (signal.aborted) {
      break;
    }
    const tileImage =
      tiles.length === 1
        ? image
        : await workspace.cropImage(image, tile, Infinity);
    const [faces, lines] = await Promise.all([
      services.faceFinder.findFaces(tileImage).catch(recordFailure),
      services.textReader.readLines(tileImage).catch(recordFailure),
    ]);
    faceResults.push({ tile, detections: faces.map(box => ({ box })) });
    lineResults.push({ tile, detections: lines });
    reportProgress(lineResults.length / tiles.length);
  }
  return {
    faces: mergeTileDetections(faceResults).map(({ box }) => box),
    lines: mergeTileDetections(lineResults),
    hasDetectorFailed,
  };
}

export const suggestFromScreenshot: SuggestPeople = async (job, image) => {
  const { faces, lines, hasDetectorFailed } = await detectInTiles(job, image);
  const { width, height } = image;
  // A name or a neighbour in the crop would give the answer away in practice.
  const obstacles = [...faces, ...lines.map(line => line.box)];
  const suggestions = suggestRosterRows({ width, height, faces, lines }).map(
    ({ name, note, faceIndex }) => {
      const face = faceIndex === null ? undefined : faces[faceIndex];
      const square =
        face && getFaceCrop(face, AVATAR_CROP_SCALE, obstacles, image);
      return { name, note, face, square };
    },
  );
  return { suggestions, hasDetectorFailed };
};
