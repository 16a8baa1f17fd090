import type {RoutePlugin} from './dependencies.ts';
import {accountDeletionRoutes} from './modules/accountDeletion/accountDeletionRoutes.ts';
import {authRoutes} from './modules/auth/authRoutes.ts';
import {cancellationRoutes} from './modules/cancellation/cancellationRoutes.ts';
import {changeRoutes} from './modules/changes/changeRoutes.ts';
import {cityRoutes} from './modules/cities/cityRoutes.ts';
import {contactRoutes} from './modules/contacts/contactRoutes.ts';
import {disputeRoutes} from './modules/disputes/disputeRoutes.ts';
import {exportRoutes} from './modules/export/exportRoutes.ts';
import {handoverRoutes} from './modules/handover/handoverRoutes.ts';
import {healthRoutes} from './modules/health/healthRoutes.ts';
import {inboxRoutes} from './modules/inbox/inboxRoutes.ts';
import {mediaRoutes} from './modules/media/mediaRoutes.ts';
import {parcelRoutes} from './modules/parcels/parcelRoutes.ts';
import {paymentWebhookRoutes} from './modules/plans/paymentWebhookRoutes.ts';
import {planRoutes} from './modules/plans/planRoutes.ts';
import {proofRoutes} from './modules/proof/proofRoutes.ts';
import {reputationRoutes} from './modules/reputation/reputationRoutes.ts';
import {sellerRoutes} from './modules/sellers/sellerRoutes.ts';
import {smsWebhookRoutes} from './modules/sms/smsWebhookRoutes.ts';
import {verificationRoutes} from './modules/verification/verificationRoutes.ts';
import {publicRoutes} from './web/public/publicRoutes.tsx';
import {staffRoutes} from './web/staff/staffRoutes.ts';

export const routePlugins: RoutePlugin[] = [
  authRoutes,
  sellerRoutes,
  cityRoutes,
  contactRoutes,
  mediaRoutes,
  parcelRoutes,
  handoverRoutes,
  changeRoutes,
  cancellationRoutes,
  smsWebhookRoutes,
  inboxRoutes,
  planRoutes,
  paymentWebhookRoutes,
  reputationRoutes,
  exportRoutes,
  disputeRoutes,
  verificationRoutes,
  publicRoutes,
  staffRoutes,
  accountDeletionRoutes,
  proofRoutes,
  healthRoutes,
];
