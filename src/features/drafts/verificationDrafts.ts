export const SELFIE_DRAFT_ID = 'verification-selfie';
export const LICENCE_DRAFT_ID = 'verification-licence';

export function isVerificationDraft(draftId: string): boolean {
  return draftId === SELFIE_DRAFT_ID || draftId === LICENCE_DRAFT_ID;
}
