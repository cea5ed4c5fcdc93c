import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const UKRAINIAN_NUMBER = /^\+380(\d{2})(\d{3})(\d{2})(\d{2})$/;

/** A number as people type it, in E.164, or null if it is not one. Ukraine is the default. */
export function parsePhone(text: string): string | null {
  // Contacts apps wrap copied numbers in invisible direction marks.
  const visible = text.replace(/\p{Cf}/gu, '').replace(/\s+/g, ' ');
  const phone = parsePhoneNumberFromString(visible.trim(), {
    defaultCountry: 'UA',
    extract: false,
  });
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

export function formatPhone(msisdn: string): string {
  return UKRAINIAN_NUMBER.test(msisdn)
    ? msisdn.replace(UKRAINIAN_NUMBER, '+380 $1 $2 $3 $4')
    : (parsePhoneNumberFromString(msisdn)?.formatInternational() ?? msisdn);
}

export const phoneSchema = z.string().transform(parsePhone).pipe(z.string('invalid_phone'));
