import {DAY_SECONDS, HOUR_SECONDS} from '../../lib/time.ts';
import {CODE_RETENTION_SECONDS} from '../../modules/auth/oneTimeCodes.ts';
import {SESSION_IDLE_SECONDS} from '../../modules/auth/sessions.ts';
import {REQUEST_RETENTION_SECONDS} from '../../modules/cancellation/closeRequest.ts';
import {UNATTACHED_RETENTION_SECONDS} from '../../modules/media/deleteMedia.ts';
import {RECEIPT_RETENTION_SECONDS} from '../../modules/sms/receipts.ts';
import {QUEUE_RETENTION_HOURS} from '../../modules/sms/smsQueue.ts';
import {VERIFICATION_IMAGE_RETENTION_DAYS} from '../../modules/verification/retention.ts';

/** Derived from the constants that the deletion jobs use, so the privacy notice cannot drift. */
export const retention = {
  signInCodeHours: CODE_RETENTION_SECONDS / HOUR_SECONDS,
  queuedSmsHours: QUEUE_RETENTION_HOURS,
  idleSessionDays: SESSION_IDLE_SECONDS / DAY_SECONDS,
  cancelRequestDays: REQUEST_RETENTION_SECONDS / DAY_SECONDS,
  unattachedUploadDays: UNATTACHED_RETENTION_SECONDS / DAY_SECONDS,
  smsReceiptDays: RECEIPT_RETENTION_SECONDS / DAY_SECONDS,
  verificationImageDays: VERIFICATION_IMAGE_RETENTION_DAYS,
};
