import type {ReactNode} from 'react';
import type {ParcelDetail, PinPurpose} from '../../../services/generatedApi';
import {useChallenge} from '../useChallenge';
import {CarrierPhoneStep} from './CarrierPhoneStep';
import {ConfirmationStep} from './ConfirmationStep';

type ActiveHandoverProps = {parcel: ParcelDetail; purpose: PinPurpose; header: ReactNode};

export function ActiveHandover({parcel, purpose, header}: ActiveHandoverProps) {
  const control = useChallenge(parcel, purpose);
  const {recipientPhone} = control;
  return recipientPhone ? (
    <ConfirmationStep
      parcel={parcel}
      purpose={purpose}
      recipientPhone={recipientPhone}
      control={control}
      header={header}
    />
  ) : (
    <CarrierPhoneStep parcel={parcel} control={control} header={header} />
  );
}
