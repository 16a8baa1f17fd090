import {fileURLToPath} from 'node:url';
import {openSync} from 'fontkit';

const OMISSION_MARK = '[…]';
const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]/u;
/** Variation selectors, joiners and the frame of a keycap emoji. */
const PRESENTATION_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\u20E3]/gu;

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

function isPrintable(text: string): boolean {
  return [...text].every(character => supportedCodePoints.has(character.codePointAt(0) ?? 0));
}

/** Returns undefined if Inter has neither the grapheme nor its plain form, such as "V" for "𝐕". */
function findPrintableForm(grapheme: string): string | undefined {
  const baseForm = grapheme.replace(PRESENTATION_CHARACTERS, '');
  return [baseForm, baseForm.normalize('NFKC')].find(isPrintable);
}

/**
 * Returns one paragraph that Inter can draw. An emoji that it lacks is omitted. OMISSION_MARK
 * replaces each run of other such characters, and a text of which nothing remains.
 */
export function toPrintableText(input: string): {text: string; hasOmission: boolean} {
  let hasOmission = false;
  const graphemes = Array.from(
    graphemeSegmenter.segment(input.replace(/\s+/g, ' ')),
    ({segment}) => {
      const printableForm = findPrintableForm(segment);
      hasOmission ||= printableForm === undefined;
      return printableForm ?? (EMOJI.test(segment) ? ' ' : OMISSION_MARK);
    },
  );
  const text = graphemes
    .join('')
    .replace(/\[…\]( *\[…\])+/g, OMISSION_MARK)
    .replace(/ +/g, ' ')
    .replace(/ (?=[,.!?]+( |$))/g, '')
    .trim();
  return {text: text || OMISSION_MARK, hasOmission};
}
