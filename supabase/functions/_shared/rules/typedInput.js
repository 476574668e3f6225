import { z } from 'zod';

// Readers of what people type. A message is a code that the app words.

/** Counts as PostgreSQL does: an emoji is one character, not two. */
export const lengthOf = (text) => [...text].length;

const INVISIBLE = /[\u200b\u202a-\u202e\u2060\u2066-\u2069]/g;

const tidied = (tidy) => z.string().overwrite((text) => tidy(text.normalize('NFC').replace(INVISIBLE, '')).trim());
const atMost = (schema, max, message) => schema.refine((text) => lengthOf(text) <= max, message);

const line = tidied((text) => text.replace(/[\s\p{Cc}]+/gu, ' '));
const paragraphs = tidied((text) => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n]/gu, ' '));

export const typedLine = (max, message) => atMost(line, max, message);
export const typedParagraphs = (max, message) => atMost(paragraphs, max, message);

/** `read` gets the text without its outer spaces, and returns `{ value }` or `{ fault }`. */
const typedNumber = (read) =>
  z.union([z.string(), z.number()]).transform((typed, context) => {
    const { value, fault } = read(String(typed).trim());
    if (fault) context.issues.push({ code: 'custom', message: fault, input: typed });
    return value;
  });

/** Null when left empty. French groups thousands with a space: "1 200". */
export const typedCount = ({ min, max }, fault) =>
  typedNumber((text) => {
    if (text === '') return { value: null };
    const digits = text.replace(/\s(?=\d{3}$)/, '');
    const value = Number(digits);
    return /^\d+$/.test(digits) && value >= min && value <= max ? { value } : { fault };
  });

const AMOUNT = /^(?:€\s*)?(\d*)(?:[.,€](\d*))?\s*(?:€|eur|euros?)?$/i;

/** Cents from "8,50", "19.99", "12 €" or "8€50". Left empty, it is free. */
export const typedPrice = ({ min, max }) =>
  typedNumber((text) => {
    if (/^(|gratuit|free)$/i.test(text)) return { value: 0 };
    const [, euros, decimals = ''] = AMOUNT.exec(text) ?? [];
    if (!euros && !decimals) return { fault: 'price_unreadable' };
    if (decimals.length > 2) return { fault: 'price_decimals' };
    const value = Number(euros) * 100 + Number(decimals.padEnd(2, '0'));
    return value === 0 || (value >= min && value <= max) ? { value } : { fault: 'price_range' };
  });
