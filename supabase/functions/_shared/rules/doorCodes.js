/** A code as the server stores it, however it was typed: "k7m4-9qxd " is K7M49QXD. */
export const cleanCode = (typed) => typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

/** What the largest QR code holds. Whatever a camera reads gets a verdict, never an error. */
export const MAX_CODE_LENGTH = 7089;
