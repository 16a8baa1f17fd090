import {eq, lt, sql} from 'drizzle-orm';
import {getOnlyRow, type Transaction} from '../../db/client.ts';
import {queuedSms} from '../../db/schema/messages.ts';
import type {Dependencies} from '../../dependencies.ts';
import {SmsRefusedError} from '../../gateways/smsSender.ts';

export const DELIVER_SMS_TASK = 'deliver_sms';
export const QUEUE_RETENTION_HOURS = 48;

async function addDeliveryJob(transaction: Transaction, smsId: string): Promise<void> {
  await transaction.execute(
    sql`select graphile_worker.add_job(${DELIVER_SMS_TASK}, to_json(${smsId}::text),
      job_key := ${smsId}, job_key_mode := 'preserve_run_at', max_attempts := 3)`,
  );
}

/** Queues an SMS that commits or rolls back with `transaction`. The text must hold no PIN. */
export async function queueSms(
  transaction: Transaction,
  sms: {sellerId: string | null; phone: string; text: string},
): Promise<void> {
  const rows = await transaction.insert(queuedSms).values(sms).returning({id: queuedSms.id});
  await addDeliveryJob(transaction, getOnlyRow(rows).id);
}

export async function deliverSms({database, smsSender, logger}: Dependencies, smsId: string) {
  // The new scheduledAt keeps requeueStalledSms from duplicating an attempt that is in progress.
  const [sms] = await database
    .update(queuedSms)
    .set({scheduledAt: sql`now()`})
    .where(eq(queuedSms.id, smsId))
    .returning();
  if (!sms) return;
  try {
    await smsSender.send(sms.phone, sms.text);
  } catch (err) {
    if (err instanceof SmsRefusedError) throw err;
    // The SMS may have arrived, so the job ends and the next attempt is postponed by the SMS's age.
    logger.warn({err, smsId}, 'SMS gateway did not confirm a queued SMS');
    await database
      .update(queuedSms)
      .set({scheduledAt: sql`now() + (now() - ${queuedSms.createdAt})`})
      .where(eq(queuedSms.id, smsId));
    return;
  }
  await database.delete(queuedSms).where(eq(queuedSms.id, smsId));
}

/** Equals the age at the latest attempt, so the delay doubles from 1 minute up to 1 hour. */
const retryDelay = sql`least(interval '1 hour',
  greatest(interval '1 minute', ${queuedSms.scheduledAt} - ${queuedSms.createdAt}))`;

/**
 * Gives a waiting SMS a new job, because its job has used its attempts, or belongs to a killed
 * process and stays locked for 4 hours. Discards an SMS after 48 hours, when it is out of date.
 */
export async function requeueStalledSms({database, logger}: Dependencies): Promise<void> {
  await database.transaction(async transaction => {
    const {rowCount: discardedCount} = await transaction
      .delete(queuedSms)
      .where(
        lt(queuedSms.createdAt, sql`now() - make_interval(hours => ${QUEUE_RETENTION_HOURS})`),
      );
    if (discardedCount) logger.error({discardedCount}, 'Discarded SMS undelivered for 48 hours');

    const stalledMessages = await transaction
      .update(queuedSms)
      .set({scheduledAt: sql`now()`})
      .where(lt(queuedSms.scheduledAt, sql`now() - ${retryDelay}`))
      .returning({id: queuedSms.id});
    for (const {id} of stalledMessages) await addDeliveryJob(transaction, id);
  });
  await database.execute(sql`select graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
}
