import type {NoShowReason} from '../../db/schema/parcels.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {voidChallenges} from '../handover/challengeStore.ts';
import {assertActionAllowed, type ParcelState} from '../parcels/parcelRules.ts';
import {appendEvent, withLockedParcel, type ParcelReference} from '../parcels/parcelStore.ts';

export function markNoShow(
  dependencies: Dependencies,
  reference: ParcelReference,
  {reason}: {reason: NoShowReason},
): Promise<ParcelState> {
  return withLockedParcel(dependencies, reference, async locked => {
    const {parcel} = locked;
    if (reason === parcel.noShowReason) return locked;
    assertActionAllowed('mark_no_show', locked);
    if (reason === 'carrier_absent' && parcel.mode === 'self') {
      throw new ApiError('validation_failed', {field: 'reason'});
    }

    return appendEvent(
      await voidChallenges(locked),
      {type: 'no_show', data: {reason}},
      {status: 'failed', noShowReason: reason},
    );
  });
}
