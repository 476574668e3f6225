import { localeOf } from './locales.js';

export const FEE_PERCENT = 8;

/** For previews only: private.platform_fee sets what is charged, and a test holds the two together. */
export const feeOf = (amountCents) => Math.round((amountCents * FEE_PERCENT) / 100);

const formats = new Map();

/** "15 €" or "13,80 €": cents appear only when there are some. */
export function formatMoney(cents, language) {
  const digits = cents % 100 === 0 ? 0 : 2;
  const key = `${language}${digits}`;
  if (!formats.has(key)) {
    const options = {
      style: 'currency',
      currency: 'EUR',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    };
    formats.set(key, new Intl.NumberFormat(localeOf(language), options));
  }
  return formats.get(key).format(cents / 100);
}
