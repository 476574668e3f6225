const BEFORE_POSTCODE = /^(\d.*\p{L}.*?|.*\p{L}.*?(?=[\s,]+\d{5}\s+\p{L}))[\s,]+(\d{5}\b.*)$/u;
const BEFORE_LAST_COMMA = /^(.*\p{L}.*),\s*(\p{L}.*)$/u;

/** Only towns can be looked up, so a whole address is parted into its street and its town. */
export function splitAddress(typed) {
  const text = typed.trim().replace(/,\s*france$/i, '');
  const [, street = '', place = text] = BEFORE_POSTCODE.exec(text) ?? BEFORE_LAST_COMMA.exec(text) ?? [];
  return { street: street.trim(), place };
}
