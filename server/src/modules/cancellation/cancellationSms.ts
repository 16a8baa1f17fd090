import type {ParcelStatus} from '../../db/schema/parcels.ts';
import type {Language} from '../../lib/language.ts';

export interface CancellationSmsValues {
  handle: string;
  code: string;
  status: ParcelStatus;
  replyCode: string;
  replyNumber: string;
}

const statusPhrases: Record<Language, Record<ParcelStatus, string>> = {
  en: {
    registered: 'is still to be delivered',
    in_transit: 'is on its way',
    delivered: 'was delivered',
    cancelled: 'was cancelled',
    failed: 'was marked as not delivered',
  },
  sw: {
    registered: 'bado haujatumwa',
    in_transit: 'uko njiani',
    delivered: 'umepokelewa',
    cancelled: 'umesitishwa',
    failed: 'haukufikishwa',
  },
};

export const cancellationSms = {
  question: {
    en: ({handle, code, replyCode, replyNumber}) =>
      `Kabidhi: ${handle} asks to cancel your parcel ${code}. To cancel it, send YES ${replyCode} to ${replyNumber}. To keep it, send NO ${replyCode}. Answer within 48 hours.`,
    sw: ({handle, code, replyCode, replyNumber}) =>
      `Kabidhi: ${handle} anaomba kusitisha mzigo wako ${code}. Kukubali usitishwe, tuma NDIYO ${replyCode} kwenda ${replyNumber}. Kukataa, tuma HAPANA ${replyCode}. Jibu ndani ya saa 48.`,
  },
  help: {
    en: ({handle, code, replyCode, replyNumber}) =>
      `Kabidhi: We did not understand your answer. To cancel parcel ${code} from ${handle}, send YES ${replyCode} to ${replyNumber}. To keep it, send NO ${replyCode}.`,
    sw: ({handle, code, replyCode, replyNumber}) =>
      `Kabidhi: Hatukuelewa jibu lako. Kusitisha mzigo ${code} kutoka ${handle}, tuma NDIYO ${replyCode} kwenda ${replyNumber}. Kukataa, tuma HAPANA ${replyCode}.`,
  },
  confirmed: {
    en: ({handle, code}) => `Kabidhi: Parcel ${code} from ${handle} is now cancelled.`,
    sw: ({handle, code}) => `Kabidhi: Mzigo ${code} kutoka ${handle} sasa umesitishwa.`,
  },
  denied: {
    en: ({handle, code}) =>
      `Kabidhi: Parcel ${code} is not cancelled. We have told ${handle} that you still want it.`,
    sw: ({handle, code}) =>
      `Kabidhi: Mzigo ${code} haujasitishwa. Tumemjulisha ${handle} kwamba bado unauhitaji.`,
  },
  lateReply: {
    en: ({handle, code, status}) =>
      `Kabidhi: The request to cancel parcel ${code} from ${handle} is closed, so your answer changed nothing. The parcel ${statusPhrases.en[status]}.`,
    sw: ({handle, code, status}) =>
      `Kabidhi: Ombi la kusitisha mzigo ${code} kutoka ${handle} limefungwa, hivyo jibu lako halijabadilisha kitu. Mzigo ${statusPhrases.sw[status]}.`,
  },
  carrierNotice: {
    en: ({handle, code}) =>
      `Kabidhi: Parcel ${code} is cancelled. Do not give it to the buyer. Ask the seller, ${handle}, how to return it.`,
    sw: ({handle, code}) =>
      `Kabidhi: Mzigo ${code} umesitishwa. Usimpe mnunuzi. Wasiliana na muuzaji, ${handle}, kuhusu kuurudisha.`,
  },
} satisfies Record<string, Record<Language, (values: CancellationSmsValues) => string>>;
