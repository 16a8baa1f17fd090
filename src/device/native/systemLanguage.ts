export function getSystemLanguage(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale.replace(/-.*/, '');
}
