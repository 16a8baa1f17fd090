import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ParcelMode} from '../../services/generatedApi';
import type {RootState} from '../../store';
import {signedOut} from '../auth/authSlice';

/** The `draftId` of the registration's photos. */
export const REGISTRATION_DRAFT_ID = 'registration';

/** Field values exactly as typed. */
export type RegistrationValues = {
  description: string;
  buyerPhone: string;
  buyerName: string;
  declaredValueTzs: string;
  destinationCity: string;
  mode: ParcelMode;
  carrierPhone: string;
  carrierName: string;
  office: string;
  etaDate: string;
};

export const EMPTY_REGISTRATION: RegistrationValues = {
  description: '',
  buyerPhone: '',
  buyerName: '',
  declaredValueTzs: '',
  destinationCity: '',
  mode: 'carrier',
  carrierPhone: '',
  carrierName: '',
  office: '',
  etaDate: '',
};

export interface RegistrationDraftState {
  values: RegistrationValues;
  /** Set before the first request, so that every repeat names the same parcel. */
  parcelId: string | null;
  /** Counts replacements of the draft; an open form restarts when it changes. */
  revision: number;
}

const initialState: RegistrationDraftState = {
  values: EMPTY_REGISTRATION,
  parcelId: null,
  revision: 0,
};

export const registrationDraftSlice = createSlice({
  name: 'registrationDraft',
  initialState,
  reducers: {
    registrationEdited(state, {payload}: PayloadAction<RegistrationValues>) {
      state.values = payload;
    },
    parcelIdAssigned(state, {payload}: PayloadAction<string>) {
      state.parcelId = payload;
    },
    registrationReplaced: (state, {payload}: PayloadAction<RegistrationValues>) => ({
      values: payload,
      parcelId: null,
      revision: state.revision + 1,
    }),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {registrationEdited, parcelIdAssigned, registrationReplaced} =
  registrationDraftSlice.actions;

export function selectHasRegistrationDraft({registrationDraft, photoDrafts}: RootState): boolean {
  return (
    Object.entries(registrationDraft.values).some(
      ([name, value]) => name !== 'mode' && value !== '',
    ) || photoDrafts.photos.some(photo => photo.draftId === REGISTRATION_DRAFT_ID)
  );
}
