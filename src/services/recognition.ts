import type { Rectangle, TextLine } from '../domain/geometry';
import type { LocalImage } from './images';

export interface FaceFinder {
  /** Locates faces in an upright `image`. It identifies no one. */
  findFaces(image: LocalImage): Promise<Rectangle[]>;
}

export interface TextReader {
  /** Reads the Latin and Chinese text lines of an upright `image`. */
  readLines(image: LocalImage): Promise<TextLine[]>;
}
