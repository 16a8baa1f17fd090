import {formatDateTime} from '../../lib/dates.ts';
import {formatAge} from './staffTexts.ts';

interface Props {
  queuedAt: Date;
  now: Date;
  href: string;
  /** Completes the link's accessible name. */
  subject: string;
}

/** The last two cells of a queue's row: the waiting time and the link to the review. */
export function ReviewCells({queuedAt, now, href, subject}: Props) {
  return (
    <>
      <td className="digits">
        <b>{formatAge(queuedAt, now)}</b>
        <p className="caption">{formatDateTime(queuedAt, 'en')}</p>
      </td>
      <td>
        <a className="button outline compact" href={href} aria-label={`Review ${subject}`}>
          Review
        </a>
      </td>
    </>
  );
}
