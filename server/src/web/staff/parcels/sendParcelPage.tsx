import type {FastifyReply} from 'fastify';
import type {Dependencies} from '../../../dependencies.ts';
import {recordAuditEntry} from '../../../modules/staff/auditLog.ts';
import {getParcelEvidence} from '../../../modules/staff/parcelEvidence.ts';
import type {DecisionForm} from '../disputes/CloseDisputeForm.tsx';
import {sendConsolePage} from '../sendConsolePage.tsx';
import {EvidencePage} from './EvidencePage.tsx';

export async function sendParcelPage(
  dependencies: Dependencies,
  reply: FastifyReply,
  code: string,
  form: DecisionForm = {},
) {
  const evidence = await getParcelEvidence(dependencies.database, code);
  await recordAuditEntry(dependencies.database, dependencies, {
    reviewerId: reply.request.reviewer.id,
    action: 'parcel_viewed',
    sellerId: evidence.seller.id,
    parcelId: evidence.parcel.id,
  });
  return sendConsolePage(dependencies, reply, {
    section: evidence.openDispute ? 'disputes' : 'parcels',
    title: code,
    content: <EvidencePage evidence={evidence} form={form} />,
  });
}
