import type {ParcelState} from '../parcels/parcelRules.ts';
import type {ProfiledSeller} from '../sellers/sellerQueries.ts';
import {maskTypedPhones} from './maskTypedPhones.ts';
import {toPrintableText} from './pdf/fonts.ts';

/** Returns copies in which every text that a person typed is printable and has no whole phone. */
export function prepareTypedTexts({parcel, events}: ParcelState, seller: ProfiledSeller) {
  const waybillNumbers = events.flatMap(({data}) => data.waybillNumber ?? []);
  let hasOmission = false;

  function makePrintable(input: string): string {
    const result = toPrintableText(input);
    hasOmission ||= result.hasOmission;
    return result.text;
  }

  // Masking comes second, so that it also finds digits that were typed in a decorative form.
  const prepareText = (input: string) => maskTypedPhones(makePrintable(input), waybillNumbers);

  const records = {
    seller: {...seller, displayName: seller.displayName && prepareText(seller.displayName)},
    parcel: {
      ...parcel,
      description: prepareText(parcel.description),
      buyerName: parcel.buyerName && prepareText(parcel.buyerName),
      destinationCity: makePrintable(parcel.destinationCity),
      office: parcel.office && prepareText(parcel.office),
      waybillNumber: parcel.waybillNumber && makePrintable(parcel.waybillNumber),
    },
    events: events.map(({data, ...event}) => ({
      ...event,
      data: {
        ...data,
        note: data.note && prepareText(data.note),
        oldValue: data.oldValue && prepareText(data.oldValue),
        newValue: data.newValue && prepareText(data.newValue),
        waybillNumber: data.waybillNumber && makePrintable(data.waybillNumber),
      },
    })),
  };
  return {...records, hasOmission};
}
