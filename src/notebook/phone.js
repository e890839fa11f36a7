const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g;
const FULL_WIDTH = /[０-９＋]/g;

// Calling codes are prefix-free: these have one or two digits, the rest three.
const COUNTRY_CODE =
  /^(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** Undoes what copying does to a number. Any other character is left alone. */
export const cleanPhone = text =>
  text
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace(FULL_WIDTH, character => character.normalize('NFKC'))
    .replace(/\s/g, ' ')
    .trimStart();

export const digitsOf = text => text.replace(/\D/g, '');

/** The cleaned text if it is shaped like a phone number, or else null. */
export function asPhoneNumber(text) {
  const number = cleanPhone(text);
  return /\d/.test(number) && !/[^\d+\-(). ]/.test(number) ? number : null;
}

/** What a dialer takes: digits, after a + if the number starts with one. */
export const dialable = phone =>
  (/^\D*\+/.test(phone) ? '+' : '') + digitsOf(phone);

/**
 * Splits a number into its calling code ('' in national form) and the digits
 * that both forms share: +82 10-1234 and 010-1234 both give 101234.
 */
export function splitNumber(phone) {
  const international = /^(?:\+|00|(?=[1-9]\d{10}))(\d*)/.exec(dialable(phone));
  const digits = international ? international[1] : digitsOf(phone);
  const country = international
    ? (COUNTRY_CODE.exec(digits)?.[0] ?? digits)
    : '';
  return { country, national: digits.slice(country.length).replace(/^0/, '') };
}
