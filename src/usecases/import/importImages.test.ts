import { createFakeServices } from '../../../test/fakes';
import {
  createGroupPhoto,
  createRosterScreenshot,
} from '../../../test/importImages';
import { getOverlapArea } from '../../domain/import/rectangles';
import { ImageWorkspace } from '../images/ImageWorkspace';
import { DraftBatch } from './DraftBatch';
import { importImages, TooManyPeopleError } from './importImages';
import { suggestFromPhoto } from './suggestFromPhoto';
import { suggestFromScreenshot } from './suggestFromScreenshot';

async function runImport(suggestPeople, images) {
  const services = createFakeServices();
  const batch = new DraftBatch(() => false);
  const job = {
    services,
    workspace: new ImageWorkspace(services),
    signal: new AbortController().signal,
    reportProgress: () => {},
  };
  const pickedImages = images.map(services.temporaryFiles.createFile);
  await importImages(job, batch, suggestPeople, pickedImages);
  return batch.getState();
}

const names = ['Ana', 'Bruno', 'Camille', 'Dana', 'Elena', 'Felix'].flatMap(
  givenName =>
    ['Silva', 'Mensah', 'Okonjo', 'Tran', 'Voss', 'Kimura', 'Baker'].map(
      surname => `${givenName} ${surname}`,
    ),
);

test('a tall capture gives each person once, with their whole face', async () => {
  const capture = createRosterScreenshot(names);
  const { drafts } = await runImport(suggestFromScreenshot, [capture]);
  expect(drafts.map(({ name, face }) => ({ name, face }))).toEqual(
    names.map((name, index) => ({ name, face: capture.faces[index] })),
  );
});

test('a roster crop excludes a name that is next to the face', async () => {
  const roster = createRosterScreenshot(names.slice(0, 4));
  roster.lines.forEach(line => (line.box.x = 116));
  const { drafts } = await runImport(suggestFromScreenshot, [roster]);
  expect(
    drafts.map(({ photo }, index) =>
      getOverlapArea(photo.source.square, roster.lines[index].box),
    ),
  ).toEqual([0, 0, 0, 0]);
});

test('an image that takes the batch past 300 people is refused whole', async () => {
  const photos = Array(31).fill(createGroupPhoto(10));
  const { drafts, sources } = await runImport(suggestFromPhoto, photos);
  expect(drafts).toHaveLength(300);
  expect(sources[30].error).toBeInstanceOf(TooManyPeopleError);
});
