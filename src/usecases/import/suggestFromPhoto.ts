import { getFaceCrop, PHOTO_CROP_SCALE } from '../../domain/import/faceCrop';
import { sortInReadingOrder } from '../../domain/import/readingOrder';
import type { SuggestPeople } from './suggestions';

export const suggestFromPhoto: SuggestPeople = async ({ services }, image) => {
  const faces = await services.faceFinder
    .findFaces(image)
    .catch(() => undefined);
  if (!faces) {
    return { suggestions: [], hasDetectorFailed: true };
  }
  const suggestions = sortInReadingOrder(faces).map(face => ({
    name: '',
    face,
    square: getFaceCrop(face, PHOTO_CROP_SCALE, faces, image),
  }));
  return { suggestions, hasDetectorFailed: false };
};
