import type {Dependencies} from '../../dependencies.ts';
import {cleanRequiredText} from '../../lib/text.ts';
import {assertActionAllowed, type ParcelState} from '../parcels/parcelRules.ts';
import {appendEvent, withLockedParcel, type ParcelReference} from '../parcels/parcelStore.ts';
import {countChange} from './countChange.ts';

export function changeOffice(
  dependencies: Dependencies,
  reference: ParcelReference,
  input: {office: string},
): Promise<ParcelState> {
  return withLockedParcel(dependencies, reference, async locked => {
    const {parcel} = locked;
    const office = cleanRequiredText(input.office, 'office');
    if (office.toLowerCase() === parcel.office?.toLowerCase()) return locked;
    assertActionAllowed('change_office', locked);

    const counter = countChange(parcel, parcel.office);
    const data = {oldValue: parcel.office ?? undefined, newValue: office, ...counter};
    return appendEvent(locked, {type: 'office_changed', data}, {office, ...counter});
  });
}
