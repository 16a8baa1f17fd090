// Advance widths of Inter Bold, in em, rounded up within each class.
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[W@]/, 1.06],
  [/[Mmw]/, 0.94],
  [/[A-Z]/, 0.78],
  [/[iljI.:'/ ]/, 0.36],
  [/[-•frt]/, 0.48],
];
const DEFAULT_WIDTH = 0.68;

/** SVG text neither wraps nor shrinks, so its width is estimated from its characters. */
export function fitFontSize(text: string, maxWidth: number, maxFontSize: number): number {
  const widthInEm = [...text].reduce((sum, character) => {
    const widthClass = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return sum + (widthClass?.[1] ?? DEFAULT_WIDTH);
  }, 0);
  return Math.min(maxFontSize, Math.floor((maxWidth / widthInEm) * 10) / 10);
}

/** Splits `text` in two at the space nearest its middle, if it is longer than `maxLength`. */
export function splitLines(text: string, maxLength: number): string[] {
  const spaceIndexes = [...text.matchAll(/ /g)].map(match => match.index);
  const getDistance = (index: number) => Math.abs(index - text.length / 2);
  const [splitIndex] = spaceIndexes.sort((a, b) => getDistance(a) - getDistance(b));
  return text.length > maxLength && splitIndex !== undefined
    ? [text.slice(0, splitIndex), text.slice(splitIndex + 1)]
    : [text];
}
