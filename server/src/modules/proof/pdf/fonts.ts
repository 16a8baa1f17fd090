import {fileURLToPath} from 'node:url';
import {openSync} from 'fontkit';

export const REPLACEMENT_CHARACTER = '□';

function getFontPath(fileName: string): string {
  // The same relative path holds from src/ and from dist/.
  return fileURLToPath(new URL(`../../../../assets/fonts/${fileName}`, import.meta.url));
}

export const fontPaths = {
  medium: getFontPath('Inter-Medium.ttf'),
  bold: getFontPath('Inter-Bold.ttf'),
};

const font = openSync(fontPaths.medium);
const supportedCodePoints = new Set('characterSet' in font ? font.characterSet : []);
const graphemeSegmenter = new Intl.Segmenter();

/** Returns one paragraph, with REPLACEMENT_CHARACTER for each grapheme that Inter cannot draw. */
export function toPrintableText(text: string): string {
  const graphemes = graphemeSegmenter.segment(text.replace(/\s+/g, ' '));
  return Array.from(graphemes, ({segment}) =>
    [...segment].every(character => supportedCodePoints.has(character.codePointAt(0) ?? 0))
      ? segment
      : REPLACEMENT_CHARACTER,
  ).join('');
}
