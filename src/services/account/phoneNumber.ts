import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form of a valid number, or null. A number with no `+` is read in `region`. */
export function parsePhoneNumber(text: string, region: string | undefined): string | null {
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 number. A short code is returned as it is. */
export function formatPhoneNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}

/** Groups the digits with no-break spaces, so that a number in a sentence stays on one line. */
export function formatInlinePhoneNumber(phoneNumber: string): string {
  return formatPhoneNumber(phoneNumber).replaceAll(' ', '\u00A0');
}
