import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `text` as E.164, or undefined when it cannot be a phone number. `regionCode` applies without a "+". */
export function parsePhone(text: string, regionCode: string): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(
    text,
    isSupportedCountry(regionCode) ? regionCode : undefined,
  );
  return phoneNumber?.isPossible() ? phoneNumber.number : undefined;
}

/** Formats an E.164 number: nationally when it belongs to `regionCode`, otherwise internationally. */
export function formatPhone(phone: string, regionCode: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === regionCode
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
