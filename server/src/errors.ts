/** The HTTP status and developer message of each API error code. */
export const errorDefinitions = {
  // Any route
  validation_failed: [400, 'The request does not match the route schema.'],
  payload_too_large: [413, 'The request body exceeds the size limit.'],
  unauthorized: [401, 'The credentials are missing, invalid or expired.'],
  not_found: [404, 'The resource does not exist.'],
  rate_limited: [429, 'The request rate limit is exceeded.'],
  internal_error: [500, 'The server failed to process the request.'],
  service_unavailable: [503, 'The database or the payment provider is unavailable.'],

  // Field values
  text_required: [422, 'The field is empty.'],
  text_too_long: [422, 'The field exceeds maxLength characters.'],
  phone_invalid: [422, 'The value is not a mobile phone number.'],
  phone_too_short: [422, 'The phone number has fewer than 9 national digits.'],
  phone_too_long: [422, 'The phone number has more than 9 national digits.'],
  phone_landline: [422, 'The phone number is a landline.'],
  phone_foreign: [422, 'The phone number has a country code other than 255.'],
  buyer_is_seller: [422, "buyerPhone equals the seller's phone."],
  carrier_is_seller: [422, "carrierPhone equals the seller's phone."],
  carrier_is_buyer: [422, 'carrierPhone equals buyerPhone.'],
  city_invalid: [422, 'The city must consist of at least 3 letters.'],
  eta_in_past: [422, 'etaDate is before today in Africa/Dar_es_Salaam.'],
  date_range_invalid: [422, 'fromDate is after toDate.'],

  // Sign-in and profile
  code_wrong: [422, 'The one-time code does not match.'],
  code_expired: [422, 'The one-time code is expired, used or was never sent.'],
  code_locked: [429, 'The phone number is locked after 5 failed attempts.'],
  code_limit_reached: [429, 'The hourly limit of one-time codes is reached.'],
  sms_failed: [502, 'The SMS gateway did not accept the message.'],
  handle_invalid: [422, 'handle must be 3 to 30 characters from a-z, 0-9 and "-".'],
  handle_reserved: [422, 'handle imitates an authority.'],
  handle_taken: [409, 'handle is or was used by another seller.'],
  handle_limit_reached: [409, "The seller's phone number has reserved 20 handles."],
  profile_incomplete: [409, 'The seller has no displayName, handle or city.'],

  // Media
  media_not_found: [422, 'A photo key is unknown or already attached; see missingKeys.'],
  media_not_image: [422, 'The file is not a supported image.'],
  media_corrupt: [422, 'The image data is truncated or corrupt.'],
  media_too_large: [413, 'The file exceeds 10 MB.'],
  media_too_many_pixels: [422, 'The image exceeds 50 megapixels.'],
  media_limit_reached: [429, 'The seller has too many unattached uploads.'],

  // Parcels
  quota_reached: [403, "The plan's parcel quota is used."],
  parcel_id_taken: [409, 'id belongs to a deleted parcel or to another seller.'],
  action_not_available: [409, "The action does not apply to the parcel's status or mode."],
  change_limit_reached: [409, 'Change limit reached'],
  carrier_change_pending: [409, "A carrier change awaits the new carrier's PIN."],
  buyer_phone_already_changed: [409, 'buyerPhone was already corrected once.'],
  buyer_phone_locked: [409, 'buyerPhone cannot change after a cancellation request or dispute.'],
  cancel_request_open: [409, 'A cancellation request awaits the buyer.'],
  cancel_limit_reached: [429, 'The parcel had 3 cancellation requests in 24 hours.'],
  eta_required: [409, 'A no-show requires etaDate.'],
  no_show_too_early: [409, 'A no-show is available from the day after etaDate.'],
  dispute_open: [409, 'The parcel has an open dispute.'],

  // PIN handover
  carrier_phone_required: [422, 'A pickup PIN requires carrierPhone.'],
  pin_wrong: [422, 'The PIN does not match.'],
  pin_locked: [409, 'The challenge is locked after 5 wrong PINs.'],
  pin_expired: [409, 'The PIN is expired.'],
  pin_not_active: [409, 'The challenge is superseded, voided or its SMS failed.'],
  pin_resend_too_early: [429, 'Resends must be at least 60 seconds apart.'],
  pin_resend_limit_reached: [429, 'The challenge has used its 3 resends.'],
  pin_limit_reached: [429, "The plan's hourly limit of PIN sends is reached."],
  condition_required: [422, 'A collection requires condition.'],
  note_required: [422, 'A damaged parcel requires note.'],

  // Plans
  plan_not_offered: [409, 'A lower plan is offered only after the current plan expires.'],
  business_plan_required: [403, 'The operation requires the Business plan.'],
  api_key_limit_reached: [409, 'The seller has the maximum number of active API keys.'],

  // Verification
  id_number_length: [422, 'idNumber must have 20 digits.'],
  id_number_date: [422, 'The first 8 digits of idNumber are not a past date.'],
  verification_exists: [409, 'A verification is already pending or approved.'],
} as const;

export type ErrorCode = keyof typeof errorDefinitions;

export interface ErrorDetails {
  field?: string;
  maxLength?: number;
  attemptsLeft?: number;
  retryAfterSeconds?: number;
  missingKeys?: string[];
}

export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    const [statusCode, message] = errorDefinitions[code];
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}
