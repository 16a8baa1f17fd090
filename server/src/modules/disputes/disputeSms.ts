import type {DisputeOutcome} from '../../db/schema/parcels.ts';
import type {Language} from '../../lib/language.ts';

interface DisputeSms {
  opened: (values: {code: string; url: string}) => string;
  alreadyOpen: (values: {code: string; url: string}) => string;
  unknownCode: (values: {replyNumber: string}) => string;
  closed: (values: {code: string; outcome: DisputeOutcome}) => string;
}

const outcomeTexts: Record<Language, Record<DisputeOutcome, string>> = {
  en: {
    delivery_confirmed: 'the parcel was delivered',
    not_delivered: 'the parcel was not delivered',
    damaged_in_transit: 'the parcel was damaged on the way',
    settled: 'the parties reached an agreement',
    inconclusive: 'the evidence does not show what happened',
  },
  sw: {
    delivery_confirmed: 'mzigo ulifikishwa',
    not_delivered: 'mzigo haukufikishwa',
    damaged_in_transit: 'mzigo uliharibika njiani',
    settled: 'pande zote zimekubaliana',
    inconclusive: 'ushahidi hauonyeshi kilichotokea',
  },
};

export const disputeSms: Record<Language, DisputeSms> = {
  en: {
    opened: ({code, url}) =>
      `Kabidhi: We received your report about parcel ${code}. A reviewer will check it and you will get the outcome by SMS. ${url}`,
    alreadyOpen: ({code, url}) =>
      `Kabidhi: A problem with parcel ${code} is already being reviewed, so this message was not added. You can report again when that review ends: ${url}`,
    unknownCode: ({replyNumber}) =>
      `Kabidhi: We could not find your parcel. Send PROBLEM, the parcel code from our earlier SMS, and what happened to ${replyNumber}.`,
    closed: ({code, outcome}) =>
      `Kabidhi: The review of parcel ${code} is finished. Outcome: ${outcomeTexts.en[outcome]}.`,
  },
  sw: {
    opened: ({code, url}) =>
      `Kabidhi: Tumepokea taarifa yako kuhusu mzigo ${code}. Mkaguzi ataichunguza na utapata uamuzi kwa SMS. ${url}`,
    alreadyOpen: ({code, url}) =>
      `Kabidhi: Tatizo la mzigo ${code} tayari linachunguzwa, hivyo ujumbe huu haujaongezwa. Unaweza kuripoti tena uchunguzi ukiisha: ${url}`,
    unknownCode: ({replyNumber}) =>
      `Kabidhi: Hatujaupata mzigo wako. Tuma TATIZO, namba ya mzigo iliyo kwenye SMS yetu, na kilichotokea kwenda ${replyNumber}.`,
    closed: ({code, outcome}) =>
      `Kabidhi: Uchunguzi wa mzigo ${code} umekamilika. Uamuzi: ${outcomeTexts.sw[outcome]}.`,
  },
};
