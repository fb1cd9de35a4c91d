import type { Rectangle } from '../../domain/geometry';
import type { Services } from '../../services';
import type { LocalImage } from '../../services/images';
import type { ImageWorkspace } from '../images/ImageWorkspace';

/** A person found in an image, before the photo is cut. */
export interface Suggestion {
  name: string;
  note?: string;
  face?: Rectangle;
  /** The area to cut as the photo. */
  square?: Rectangle;
}

interface RecognitionResult {
  suggestions: Suggestion[];
  hasDetectorFailed: boolean;
}

export interface RecognitionJob {
  services: Services;
  workspace: ImageWorkspace;
  signal: AbortSignal;
  /** Within one image, `progress` runs from 0 to 1. */
  reportProgress(progress: number): void;
}

/** Finds the people in an upright `image`. A failed detector does not reject. */
export type SuggestPeople = (
  job: RecognitionJob,
  image: LocalImage,
) => Promise<RecognitionResult>;
