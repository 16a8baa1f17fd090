import type {Dependencies} from '../../dependencies.ts';
import {assertEtaNotPast} from '../parcels/parcelFields.ts';
import {assertActionAllowed, type ParcelState} from '../parcels/parcelRules.ts';
import {appendEvent, withLockedParcel, type ParcelReference} from '../parcels/parcelStore.ts';

export function changeEta(
  dependencies: Dependencies,
  reference: ParcelReference,
  {etaDate}: {etaDate: string},
): Promise<ParcelState> {
  return withLockedParcel(dependencies, reference, async locked => {
    const {parcel, now} = locked;
    if (etaDate === parcel.etaDate) return locked;
    assertActionAllowed('change_eta', locked);
    assertEtaNotPast(etaDate, now);

    const data = {oldValue: parcel.etaDate ?? undefined, newValue: etaDate};
    return appendEvent(locked, {type: 'eta_changed', data}, {etaDate});
  });
}
