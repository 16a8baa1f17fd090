/** White space, and the invisible format characters that chat apps add to copied text. */
const SPACING = /[\s\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const DASHES = /[-\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g;

export function removeSpacing(text: string): string {
  return text.replace(SPACING, '');
}

export function removeSpacingAndDashes(text: string): string {
  return removeSpacing(text).replace(DASHES, '');
}
