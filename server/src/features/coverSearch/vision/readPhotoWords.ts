import { createRequire } from 'node:module';
import path from 'node:path';
import tesseract from 'tesseract.js';
import { isolateText } from './isolateText.js';
import type { RgbImage } from './plane.js';

const MIN_CONFIDENCE = 70;
const MAX_WORD_COUNT = 10;
const WORD_PATTERN = /\p{L}{3}/u;

let recognizerPromise: Promise<tesseract.Worker> | undefined;

async function createRecognizer(): Promise<tesseract.Worker> {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  // Without `langPath` the library downloads its model, and without `errorHandler` a failure is an uncaught exception.
  const recognizer = await tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
    langPath: path.join(packageDirectory, '4.0.0_best_int'),
    cacheMethod: 'none',
    errorHandler: () => undefined,
  });
  await recognizer.setParameters({
    tessedit_pageseg_mode: tesseract.PSM.SPARSE_TEXT,
    tessedit_do_invert: '0',
    user_defined_dpi: '200',
    debug_file: '/dev/null',
  });
  return recognizer;
}

/** Returns the legible words of the photo, largest first, since a cover prints its brand and name largest. */
export async function readPhotoWords(photo: RgbImage): Promise<string[]> {
  recognizerPromise ??= createRecognizer();
  const [recognizer, image] = await Promise.all([recognizerPromise, isolateText(photo)]);
  const { data } = await recognizer.recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs.flatMap(paragraph => paragraph.lines.flatMap(line => line.words)))
    .filter(word => word.confidence >= MIN_CONFIDENCE && WORD_PATTERN.test(word.text))
    .sort((first, second) => second.bbox.y1 - second.bbox.y0 - (first.bbox.y1 - first.bbox.y0))
    .slice(0, MAX_WORD_COUNT)
    .map(word => word.text);
}
