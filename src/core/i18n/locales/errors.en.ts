import type { ErrorCode } from '../../api/api-error';
import type { Schemas } from '../../api/types';

export interface ErrorTexts {
  readonly codes: Record<ErrorCode, string>;
  readonly fields: Record<Schemas['FieldErrorCode'], string>;
}

export const errorsEn: ErrorTexts = {
  codes: {
    adjustment_out_of_range: 'The price can change by ±30% at most.',
    body_too_large: 'This is too long to send. Shorten it and try again.',
    cancellation_too_late: 'The drop-off is less than 24 hours away. Call the shop to change it.',
    email_in_use: 'This email already has an account. Sign in instead.',
    final_total_too_high:
      'The final price cannot exceed the agreed price plus approved extra work.',
    forbidden: 'This account cannot do that.',
    forecast_unavailable: 'Forecast unavailable',
    internal: 'Something went wrong on our side. Try again in a moment.',
    invalid_credentials: 'The email or the password is wrong.',
    invalid_transition: 'This request has moved on, so that is no longer possible.',
    location_outside_coverage: 'Galbe covers mainland France and Corsica. Enter a postcode there.',
    location_required: 'Tell us where you are to see prices.',
    media_not_found: 'A photo did not reach us. Try again.',
    media_too_large: 'This photo is too large. The limit is 10 MB and 64 megapixels.',
    media_unsupported: 'This file is not a photo we can read. Use JPEG, HEIC or PNG.',
    method_not_allowed: 'This version of Galbe is out of date. Update the app.',
    not_a_vehicle: 'No car damage found, retake',
    not_found: 'This is no longer available.',
    photo_missing: 'This photo is no longer on the phone. Add it again.',
    postcode_invalid: 'A postcode has 5 digits, such as 06000.',
    postcode_overseas: 'Galbe covers mainland France and Corsica only.',
    postcode_unknown: 'We do not know this postcode. For a CEDEX, use the town’s own postcode.',
    price_change_pending: 'The driver has not yet answered your request for extra work.',
    quote_changed: 'The shop’s price has changed. Check the new estimate.',
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    repairer_unavailable: 'This shop is no longer taking this request. Choose another.',
    reset_code_invalid: 'This code is wrong or has expired. Check it, or ask for a new one.',
    review_exists: 'You have already reviewed this repair.',
    server_busy: 'We are very busy. Try again in a few seconds.',
    shop_required: 'Register your shop first.',
    slot_taken: 'Slot just taken',
    slot_unavailable: 'This slot is no longer offered. Choose another.',
    storage_full: 'We cannot store photos right now. The problem is on our side: try again later.',
    thread_closed: 'This conversation is closed.',
    timeout: 'The server took too long to answer. Nothing was lost.',
    unauthenticated: 'Your session has ended. Sign in again.',
    unreachable: 'We could not reach the server. Check your connection.',
    validation_failed: 'Some details are not valid. Check them and try again.',
    version_conflict: 'This request was changed in the meantime. Try again.',
  },
  fields: {
    required: 'Fill in this field.',
    invalid: 'Check this value.',
    too_short: 'This is too short.',
    too_long: 'This is too long.',
    out_of_range: 'This is outside the allowed range.',
    duplicate: 'This is already in use.',
    not_found: 'We could not find this.',
    overlap: 'This overlaps another range.',
    locked: 'Only Galbe’s team can change this now.',
  },
};
