/** Returns the first character of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
