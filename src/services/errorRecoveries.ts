import type {ErrorCode} from './generatedApi';

/** `network_error` is the app's own code for a request that got no response. */
export type ApiErrorCode = ErrorCode | 'network_error';

/** What the seller can do about an error. `retry` means that the same request may succeed. */
export type Recovery = 'retry' | 'edit' | 'wait' | 'resend' | 'upgrade' | 'none';

/** The text of each code is `codes.<code>` in the `errors` translations. */
export const ERROR_RECOVERIES: Record<ApiErrorCode, Recovery> = {
  // Any request
  network_error: 'retry',
  validation_failed: 'edit',
  payload_too_large: 'edit',
  unauthorized: 'none',
  not_found: 'none',
  rate_limited: 'wait',
  internal_error: 'retry',
  service_unavailable: 'retry',

  // Field values
  text_required: 'edit',
  text_too_long: 'edit',
  phone_invalid: 'edit',
  phone_too_short: 'edit',
  phone_too_long: 'edit',
  phone_landline: 'edit',
  phone_foreign: 'edit',
  buyer_is_seller: 'edit',
  carrier_is_seller: 'edit',
  carrier_is_buyer: 'edit',
  city_invalid: 'edit',
  eta_in_past: 'edit',
  date_range_invalid: 'edit',

  // Sign-in and profile
  code_wrong: 'edit',
  code_expired: 'resend',
  code_locked: 'wait',
  code_limit_reached: 'wait',
  sms_failed: 'retry',
  handle_invalid: 'edit',
  handle_reserved: 'edit',
  handle_taken: 'edit',
  handle_limit_reached: 'edit',
  profile_incomplete: 'none',

  // Photos
  media_not_found: 'retry',
  media_not_image: 'edit',
  media_corrupt: 'edit',
  media_too_large: 'edit',
  media_too_many_pixels: 'edit',
  media_limit_reached: 'wait',

  // Parcels
  quota_reached: 'upgrade',
  parcel_id_taken: 'none',
  action_not_available: 'none',
  change_limit_reached: 'none',
  carrier_change_pending: 'none',
  buyer_phone_already_changed: 'none',
  buyer_phone_locked: 'none',
  cancel_request_open: 'none',
  cancel_limit_reached: 'wait',
  eta_required: 'none',
  no_show_too_early: 'none',
  dispute_open: 'none',

  // PIN handover
  carrier_phone_required: 'edit',
  pin_wrong: 'edit',
  pin_locked: 'resend',
  pin_expired: 'resend',
  pin_not_active: 'resend',
  pin_resend_too_early: 'wait',
  pin_resend_limit_reached: 'wait',
  pin_limit_reached: 'upgrade',
  condition_required: 'edit',
  note_required: 'edit',

  // Plans
  plan_not_offered: 'none',
  business_plan_required: 'upgrade',
  api_key_limit_reached: 'none',

  // Verification
  id_number_length: 'edit',
  id_number_date: 'edit',
  verification_exists: 'none',
};
