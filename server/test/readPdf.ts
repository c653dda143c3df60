import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import sharp from 'sharp';

const POINTS_PER_INCH = 72;

async function readDocument<Result>(pdf: Buffer, read: (document: PDFiumDocument) => Result | Promise<Result>) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  try {
    return await read(document);
  } finally {
    document.destroy();
    library.destroy();
  }
}

/** Returns the text of each page, with every run of white space as one space. */
export function readPdfPages(pdf: Buffer): Promise<string[]> {
  return readDocument(pdf, document => [...document.pages()].map(page => page.getText().replace(/\s+/g, ' ')));
}

/** Renders the first page in black and white, as a thermal printer does, and returns it as a PNG. */
export function printFirstPage(pdf: Buffer, dotsPerInch: number): Promise<Buffer> {
  return readDocument(pdf, async document => {
    const { data, width, height } = await document.getPage(0).render({ scale: dotsPerInch / POINTS_PER_INCH });
    return sharp(data, { raw: { width, height, channels: 4 } })
      .threshold()
      .png()
      .toBuffer();
  });
}
