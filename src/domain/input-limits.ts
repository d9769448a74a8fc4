// contracts/input-limits.json keeps these equal to the server's.
export const MAX_INVOICE_LINE_COUNT = 300;
export const MIN_QUANTITY = '0.001';
export const MAX_QUANTITY = '1000000';
export const QUANTITY_DECIMAL_PLACES = 3;
export const MAX_AMOUNT_FILS = 100_000_000_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 1_000;
export const MAX_ADDRESS_LENGTH = 1_000;
export const MAX_NOTES_LENGTH = 2_000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PREFIX_LENGTH = 20;
export const MAX_PAYMENT_TERMS_DAYS = 365;
export const MAX_SEQUENCE_NUMBER = 999_999_999;
export const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXEL_COUNT = 50_000_000;
