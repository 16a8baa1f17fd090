import type {Condition, PinPurpose} from '../../db/schema/parcels.ts';
import type {Language} from '../../lib/language.ts';

interface ParcelValues {
  handle: string;
  code: string;
}
type Template<Values> = Record<Language, (values: ParcelValues & Values) => string>;

// The PIN comes first, so that it shows in the message preview of a small screen.
const carrierPinSms: Template<{pin: string}> = {
  en: ({pin, code, handle}) =>
    `${pin} is your Kabidhi PIN for parcel ${code} from ${handle}. Show it to the seller only when you have the parcel. Valid for 15 min.`,
  sw: ({pin, code, handle}) =>
    `${pin} ni namba ya uthibitisho ya Kabidhi kwa mzigo ${code} wa ${handle}. Mwonyeshe muuzaji ukishapokea mzigo. Inadumu dakika 15.`,
};

const buyerPinSms: Template<{pin: string}> = {
  en: ({pin, code, handle}) =>
    `${pin} is your Kabidhi PIN for parcel ${code} from ${handle}. Give it to the seller only after you receive and check the parcel.`,
  sw: ({pin, code, handle}) =>
    `${pin} ni namba ya uthibitisho ya Kabidhi kwa mzigo ${code} wa ${handle}. Mpe muuzaji baada tu ya kupokea na kukagua mzigo.`,
};

export const pinSms: Record<PinPurpose, Template<{pin: string}>> = {
  pickup: carrierPinSms,
  carrier_change: carrierPinSms,
  collection: buyerPinSms,
};

export const pickupSms: Template<{url: string}> = {
  en: ({handle, code, url}) =>
    `Kabidhi: ${handle} has handed your parcel ${code} to a carrier. When you collect it, you will get a PIN by SMS to confirm that you have it. Follow the parcel: ${url}`,
  sw: ({handle, code, url}) =>
    `Kabidhi: ${handle} amekabidhi mzigo wako ${code} kwa msafirishaji. Wakati wa kuupokea utatumiwa namba ya uthibitisho kwa SMS. Fuatilia mzigo: ${url}`,
};

export const collectionSms: Template<{condition: Condition; replyNumber: string}> = {
  en: ({handle, code, condition, replyNumber}) =>
    `Kabidhi: ${handle} has recorded that you received parcel ${code} ${condition}. If this is not true or there is a problem, send PROBLEM ${code} to ${replyNumber}`,
  sw: ({handle, code, condition, replyNumber}) =>
    `Kabidhi: ${handle} amerekodi kuwa umepokea mzigo ${code} ukiwa ${condition === 'intact' ? 'salama' : 'umeharibika'}. Kama si kweli au kuna tatizo, tuma TATIZO ${code} kwenda ${replyNumber}`,
};
