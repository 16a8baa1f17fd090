/** The 1 px border has 1 px of padding, so the 2 px border causes no layout shift. */
export function getFieldBorderClass({isActive = false, hasError = false}): string {
  if (hasError) return 'border-2 border-danger-fill';
  return isActive ? 'border-2 border-accent' : 'border border-border p-px';
}
