/** Replaces spaces with no-break spaces, so that a date inside a sentence stays on one line. */
export function keepUnbroken(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
