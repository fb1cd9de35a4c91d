import type * as Tesseract from 'tesseract.js';
import type { TextLine } from '../../../src/domain/geometry';
import type { TextReader } from '../../../src/services/recognition';
import { loadScript } from './loadScript';

const LANGUAGES = ['chi_sim', 'chi_tra', 'eng'];
/** Avatars and icons yield lines below this confidence. */
const MIN_CONFIDENCE = 40;

let workerPromise: Promise<Tesseract.Worker> | undefined;

async function createWorker(): Promise<Tesseract.Worker> {
  const library = await loadScript<typeof Tesseract>(
    '/packages/tesseract.js/dist/tesseract.min.js',
    'Tesseract',
  );
  // Each of the three paths defaults to a CDN.
  const worker = await library.createWorker(LANGUAGES, library.OEM.LSTM_ONLY, {
    workerPath: '/packages/tesseract.js/dist/worker.min.js',
    corePath: '/packages/tesseract.js-core',
    langPath: '/packages/@tesseract.js-data',
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: library.PSM.SPARSE_TEXT,
  });
  return worker;
}

function convertLine({ text, bbox }: Tesseract.Line): TextLine {
  const { x0, y0, x1, y1 } = bbox;
  return {
    text: text.trim(),
    box: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
  };
}

export const textReader: TextReader = {
  async readLines({ uri }) {
    workerPromise ??= createWorker();
    const worker = await workerPromise;
    const { data } = await worker.recognize(uri, {}, { blocks: true });
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .filter(line => line.confidence >= MIN_CONFIDENCE)
      .map(convertLine);
  },
};
