import {extractText, getDocumentProxy} from 'unpdf';

/** Returns the text of each page, with every run of whitespace as one space. */
export async function readPdfPages(pdf) {
  const {text} = await extractText(await getDocumentProxy(new Uint8Array(pdf)));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}
