import {eq, lt, sql} from 'drizzle-orm';
import {getOnlyRow, type Transaction} from '../../db/client.ts';
import {queuedSms} from '../../db/schema/messages.ts';
import type {Dependencies} from '../../dependencies.ts';

export const DELIVER_SMS_TASK = 'deliver_sms';
export const QUEUE_RETENTION_HOURS = 48;

async function addDeliveryJob(transaction: Transaction, smsId: string): Promise<void> {
  await transaction.execute(
    sql`select graphile_worker.add_job(${DELIVER_SMS_TASK}, to_json(${smsId}::text), job_key := ${smsId})`,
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

export async function deliverSms({database, smsSender}: Dependencies, smsId: string) {
  const [sms] = await database.select().from(queuedSms).where(eq(queuedSms.id, smsId));
  if (!sms) return;
  await smsSender.send(sms.phone, sms.text);
  await database.delete(queuedSms).where(eq(queuedSms.id, smsId));
}

/**
 * Gives each SMS that has waited 2 minutes a new job, because the job of a killed process stays
 * locked for 4 hours. Discards an SMS after 48 hours, when its content is out of date.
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
      .where(lt(queuedSms.scheduledAt, sql`now() - interval '2 minutes'`))
      .returning({id: queuedSms.id});
    for (const {id} of stalledMessages) await addDeliveryJob(transaction, id);
  });
}
