import {i18n} from '../i18n';

/** `45 s`, `14 min`, `2 h` or `47 h 5 min`. Minutes round up, so a wait is never understated. */
export function formatDuration(totalSeconds: number): string {
  if (totalSeconds <= 60) return i18n.t('duration.seconds', {seconds: Math.ceil(totalSeconds)});
  const totalMinutes = Math.ceil(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('duration.minutes', {minutes});
  if (minutes === 0) return i18n.t('duration.hours', {hours});
  return i18n.t('duration.hoursAndMinutes', {hours, minutes});
}
