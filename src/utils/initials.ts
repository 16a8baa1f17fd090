/** Swahili connectives, as in "Duka la Zuhura". */
const CONNECTIVES = /\s(?:la|ya|wa|za|cha|vya|na|kwa)(?=\s)/gi;

/** Returns the first character of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  return name
    .trim()
    .replace(CONNECTIVES, '')
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
