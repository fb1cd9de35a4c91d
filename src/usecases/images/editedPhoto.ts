import type { Rectangle } from '../../domain/geometry';
import type { LocalImage } from '../../services/images';

/** Where a photo was cut from, so that its crop can be adjusted later. */
export interface CropSource {
  image: LocalImage;
  square?: Rectangle;
}

export interface EditedPhoto {
  uri: string;
  source?: CropSource;
}
