import type {Dependencies} from '../dependencies.ts';
import {deleteStaleCodes} from '../modules/auth/oneTimeCodes.ts';
import {deleteExpiredSessions} from '../modules/auth/sessions.ts';
import {
  closeStaleCancelRequests,
  deleteOldCancelRequests,
} from '../modules/cancellation/closeRequest.ts';
import {recordPinTimeouts} from '../modules/handover/challengeOutcomes.ts';
import {deleteStalePinSends} from '../modules/handover/hourlyLimit.ts';
import {deleteQueuedMediaFiles, deleteUnattachedUploads} from '../modules/media/deleteMedia.ts';
import {expirePlans} from '../modules/plans/planExpiry.ts';
import {reconcilePendingPayments} from '../modules/plans/reconcilePayments.ts';
import {deleteOldSmsReceipts} from '../modules/sms/receipts.ts';
import {requeueStalledSms} from '../modules/sms/smsQueue.ts';
import {deleteExpiredPasswordAttempts} from '../modules/staff/authenticateReviewer.ts';
import {deleteExpiredStaffSessions} from '../modules/staff/staffSessions.ts';
import {deleteExpiredVerificationImages} from '../modules/verification/retention.ts';

/** Each runs every minute, and must be safe to repeat and to run in two processes at once. */
export const periodicOperations: ((dependencies: Dependencies) => Promise<void>)[] = [
  requeueStalledSms,
  deleteStaleCodes,
  deleteExpiredSessions,
  deleteExpiredStaffSessions,
  deleteExpiredPasswordAttempts,
  recordPinTimeouts,
  deleteStalePinSends,
  closeStaleCancelRequests,
  deleteOldCancelRequests,
  deleteOldSmsReceipts,
  reconcilePendingPayments,
  expirePlans,
  deleteUnattachedUploads,
  deleteExpiredVerificationImages,
  // After every operation that deletes media rows, so that one run also deletes their files.
  deleteQueuedMediaFiles,
];

export async function runPeriodicOperations(dependencies: Dependencies): Promise<void> {
  for (const operation of periodicOperations) await operation(dependencies);
}
