import type {DisputeOutcome} from '../../db/schema/parcels.ts';
import type {Language} from '../../lib/language.ts';

interface DisputeSms {
  received: (values: {code: string; url: string}) => string;
  repeated: (values: {code: string; url: string}) => string;
  unknownCode: (values: {replyNumber: string}) => string;
  closed: (values: {code: string; outcome: DisputeOutcome}) => string;
}

const outcomeTexts: Record<Language, Record<DisputeOutcome, string>> = {
  en: {
    delivery_confirmed: 'the parcel was delivered',
    not_delivered: 'the parcel was not delivered',
    damaged_in_transit: 'the parcel was damaged in transit',
    settled: 'settled between the parties',
    inconclusive: 'not enough evidence',
  },
  sw: {
    delivery_confirmed: 'mzigo ulipokelewa',
    not_delivered: 'mzigo haukufikishwa',
    damaged_in_transit: 'mzigo uliharibika njiani',
    settled: 'wahusika wameelewana',
    inconclusive: 'ushahidi hautoshi',
  },
};

export const disputeSms: Record<Language, DisputeSms> = {
  en: {
    received: ({code, url}) =>
      `Kabidhi: We received your report about parcel ${code}. A reviewer will check it and you will get the outcome by SMS. ${url}`,
    repeated: ({code, url}) =>
      `Kabidhi: We already have your report about parcel ${code}, so this message was not added. You will get the outcome by SMS. ${url}`,
    unknownCode: ({replyNumber}) =>
      `Kabidhi: We could not find your parcel. Send PROBLEM, the parcel code from our earlier SMS, and what happened to ${replyNumber}.`,
    closed: ({code, outcome}) =>
      `Kabidhi: The review of parcel ${code} is finished. Outcome: ${outcomeTexts.en[outcome]}.`,
  },
  sw: {
    received: ({code, url}) =>
      `Kabidhi: Tumepokea taarifa yako kuhusu mzigo ${code}. Mkaguzi ataichunguza na utapata uamuzi kwa SMS. ${url}`,
    repeated: ({code, url}) =>
      `Kabidhi: Tayari tuna taarifa yako kuhusu mzigo ${code}, hivyo ujumbe huu haujaongezwa. Utapata uamuzi kwa SMS. ${url}`,
    unknownCode: ({replyNumber}) =>
      `Kabidhi: Hatujaupata mzigo wako. Tuma TATIZO, namba ya mzigo iliyo kwenye SMS yetu, na kilichotokea kwenda ${replyNumber}.`,
    closed: ({code, outcome}) =>
      `Kabidhi: Uchunguzi wa mzigo ${code} umekamilika. Uamuzi: ${outcomeTexts.sw[outcome]}.`,
  },
};
