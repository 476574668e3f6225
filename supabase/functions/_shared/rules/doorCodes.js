/** A code as the server stores it, however it was typed: "k7m4-9qxd " is K7M49QXD. */
export const cleanCode = (typed) => typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

/** A short code as it is shown: K7M4-9QXD. */
export const printedCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

/** Whether a cleaned code has the shape of a short code, or of the signed one that a QR code holds. */
export const isWholeCode = (code) => /^([0-9A-Z]{8}|L1\..+)$/.test(code);

/** What the largest QR code holds. Whatever a camera reads gets a verdict, never an error. */
export const MAX_CODE_LENGTH = 7089;
