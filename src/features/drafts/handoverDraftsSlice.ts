import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Condition, PinPurpose} from '../../services/generatedApi';
import type {RootState} from '../../store';
import {signedOut} from '../auth/authSlice';

/** Field values exactly as typed. The PIN is not one of them: it is never written to disk. */
export interface HandoverValues {
  carrierPhone: string;
  waybillNumber: string;
  condition?: Condition;
  note: string;
}

/** The latest confirmation request, stored before it is sent because its response can be lost. */
interface HandoverAttempt {
  attemptId: string;
  /** Identifies the challenge's PIN and attempt count when the request was sent. */
  challengeVersion: string;
  /** A handover event after this one means that the request succeeded. */
  lastEventId: number;
}

export interface HandoverDraft {
  values: HandoverValues;
  attempt?: HandoverAttempt;
}

const EMPTY_DRAFT: HandoverDraft = {values: {carrierPhone: '', waybillNumber: '', note: ''}};

const initialState: {byId: Partial<Record<string, HandoverDraft>>} = {byId: {}};

type DraftAction<Payload> = PayloadAction<{draftId: string} & Payload>;

export const handoverDraftsSlice = createSlice({
  name: 'handoverDrafts',
  initialState,
  reducers: {
    handoverEdited({byId}, {payload}: DraftAction<{changes: Partial<HandoverValues>}>) {
      const draft = byId[payload.draftId] ?? EMPTY_DRAFT;
      byId[payload.draftId] = {...draft, values: {...draft.values, ...payload.changes}};
    },
    attemptStarted({byId}, {payload}: DraftAction<{attempt: HandoverAttempt}>) {
      byId[payload.draftId] = {...(byId[payload.draftId] ?? EMPTY_DRAFT), attempt: payload.attempt};
    },
    handoverDiscarded({byId}, {payload: draftId}: PayloadAction<string>) {
      delete byId[draftId];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {handoverEdited, attemptStarted, handoverDiscarded} = handoverDraftsSlice.actions;

/** Also the `draftId` of the handover's photos. */
export function getHandoverDraftId(parcelId: string, purpose: PinPurpose): string {
  return `handover:${parcelId}:${purpose}`;
}

/** The parcels that have a handover's values or photos on this phone. */
export function selectDraftedParcelIds({handoverDrafts, photoDrafts}: RootState): string[] {
  const draftIds = [
    ...Object.keys(handoverDrafts.byId),
    ...photoDrafts.photos.map(photo => photo.draftId),
  ];
  return [...new Set(draftIds.flatMap(draftId => /^handover:(.+):/.exec(draftId)?.[1] ?? []))];
}

export function selectHandoverDraft(state: RootState, draftId: string): HandoverDraft {
  return state.handoverDrafts.byId[draftId] ?? EMPTY_DRAFT;
}
