import { createHash } from 'node:crypto';
import sharp from 'sharp';

const WIDTH = 300;
const HEIGHT = 440;
const SHAPE_COUNT = 24;
const TEXT_LINE_COUNT = 7;
const LETTERS = 'ABCDEFGHIJKLMNOPRSTUVWYZaabcdeeefghiiklmnnooprrssttuvy0123456789';

/** Returns a generator of integers below a limit. The same `seed` gives the same sequence. */
function createRandomSource(seed: string): (limit: number) => number {
  let drawCount = 0;
  return limit => createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() % limit;
}

/** Draws a JPEG of an imaginary package with random shapes and lettering. The same `seed` gives the same package. */
export function generateCover(seed: string): Promise<Buffer> {
  const drawInteger = createRandomSource(seed);
  const drawColor = (): string => `hsl(${drawInteger(360)}, ${30 + drawInteger(70)}%, ${10 + drawInteger(85)}%)`;
  const drawPlacement = (): string =>
    `fill="${drawColor()}" transform="translate(${drawInteger(WIDTH)} ${drawInteger(HEIGHT)}) rotate(${drawInteger(360)})"`;
  const drawShape = (): string =>
    drawInteger(2) === 0
      ? `<ellipse rx="${5 + drawInteger(45)}" ry="${5 + drawInteger(30)}" ${drawPlacement()}/>`
      : `<path d="M0 0h${10 + drawInteger(90)}l${drawInteger(60) - 30} ${8 + drawInteger(60)}H0z" ${drawPlacement()}/>`;
  const drawTextLine = (lineIndex: number): string => {
    const text = Array.from({ length: 4 + drawInteger(8) }, () => LETTERS[drawInteger(LETTERS.length)]).join('');
    return `<text x="${drawInteger(WIDTH / 3)}" y="${((lineIndex + 0.8) * HEIGHT) / TEXT_LINE_COUNT}" fill="${drawColor()}"
      font-family="sans-serif" font-weight="${drawInteger(2) ? 'bold' : 'normal'}" font-size="${16 + drawInteger(40)}">${text}</text>`;
  };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${drawColor()}"/>
    ${Array.from({ length: SHAPE_COUNT }, drawShape).join('')}
    ${Array.from({ length: TEXT_LINE_COUNT }, (_, lineIndex) => drawTextLine(lineIndex)).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
