import { MAX_BATCH_SIZE } from '../../domain/limits';
import type { LocalImage } from '../../services/images';
import type { DraftBatch } from './DraftBatch';
import type { DraftFields, ImportSource } from './drafts';
import type { RecognitionJob, Suggestion, SuggestPeople } from './suggestions';

/** The share of one image's progress that recognition takes; cropping takes the rest. */
const RECOGNITION_SHARE = 0.8;

export class TooManyPeopleError extends Error {
  constructor(peopleCount: number) {
    super(`A batch of ${peopleCount} people exceeds ${MAX_BATCH_SIZE}.`);
  }
}

/** Maps the progress of one step onto the range from `start` to `start + share`. */
function createStepJob(
  job: RecognitionJob,
  start: number,
  share: number,
): RecognitionJob {
  return {
    ...job,
    reportProgress: stepShare => job.reportProgress(start + share * stepShare),
  };
}

/** Crops one at a time, to report progress and stop when aborted. */
async function cropSuggestions(
  { workspace, signal, reportProgress }: RecognitionJob,
  image: LocalImage,
  suggestions: readonly Suggestion[],
): Promise<DraftFields[]> {
  const rows: DraftFields[] = [];
  for (const { name, note = '', face, square } of suggestions) {
    if (signal.aborted) {
      break;
    }
    const crop = square && (await workspace.cropImage(image, square));
    const photo = crop && { uri: crop.uri, source: { image, square } };
    rows.push({ name, note, face, photo });
    reportProgress(rows.length / suggestions.length);
  }
  return rows;
}

async function readImage(
  job: RecognitionJob,
  batch: DraftBatch,
  suggestPeople: SuggestPeople,
  pickedImage: LocalImage,
): Promise<Omit<ImportSource, 'number'> & { rows: DraftFields[] }> {
  const image = await job.workspace.createUprightImage(pickedImage);
  const { suggestions, hasDetectorFailed } = await suggestPeople(
    createStepJob(job, 0, RECOGNITION_SHARE),
    image,
  );
  const peopleCount = batch.getState().keptDrafts.length + suggestions.length;
  if (peopleCount > MAX_BATCH_SIZE) {
    throw new TooManyPeopleError(peopleCount);
  }
  const croppingJob = createStepJob(
    job,
    RECOGNITION_SHARE,
    1 - RECOGNITION_SHARE,
  );
  const rows = await cropSuggestions(croppingJob, image, suggestions);
  if (rows.length === 0) {
    return { image, rows, warning: 'empty' };
  }
  return { image, rows, warning: hasDetectorFailed ? 'incomplete' : undefined };
}

/**
 * Adds each of `images` to `batch` with its people or its error. Aborting keeps
 * the images that have finished. Progress counts images, from 0 to their number.
 */
export async function importImages(
  job: RecognitionJob,
  batch: DraftBatch,
  suggestPeople: SuggestPeople,
  images: readonly LocalImage[],
): Promise<void> {
  for (const [index, pickedImage] of images.entries()) {
    job.reportProgress(index);
    const { rows, ...source } = await readImage(
      createStepJob(job, index, 1),
      batch,
      suggestPeople,
      pickedImage,
    ).catch((error: unknown) => ({ error, rows: [] }));
    if (job.signal.aborted) {
      return;
    }
    batch.addSource(source, rows);
  }
}
