import { normalizeIdentifier } from './characters';

const UAE_COUNTRY_CODE = '971';
/** A UAE mobile (5x and 7 digits) or landline (an area code and 7 digits), with any prefix. */
const UAE_NUMBER_PATTERN = /^(?:(?:\+|00)?971)?0?(5\d{8}|[234679]\d{7})$/;
/** E.164 allows 15 digits. Without "+" or "00", fewer than 11 may be a foreign national number. */
const INTERNATIONAL_NUMBER_PATTERN = /^(?:(?:\+|00)([1-9]\d{6,14})|([1-9]\d{10,14}))$/;

/**
 * The international digits that WhatsApp expects, such as "971501234567", or null when `phone` is
 * not one complete number. A number without a country code is a UAE number.
 */
export function toWhatsAppDigits(phone: string): string | null {
  const compactPhone = normalizeIdentifier(phone).replace('(0)', '').replace(/[().]/g, '');

  const uaeMatch = UAE_NUMBER_PATTERN.exec(compactPhone);
  if (uaeMatch) return UAE_COUNTRY_CODE + uaeMatch[1];

  const internationalMatch = INTERNATIONAL_NUMBER_PATTERN.exec(compactPhone);
  const digits = internationalMatch?.[1] ?? internationalMatch?.[2];
  return digits && !digits.startsWith(UAE_COUNTRY_CODE) ? digits : null;
}
