const FORMS = [
  /^(?<day>\d{1,2})\D+(?<month>\d{1,2})\D+(?<year>\d{4})$/,
  /^(?<year>\d{4})\D(?<month>\d{2})\D(?<day>\d{2})$/,
  /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4})$/,
];

/** "14/03/1998", "14.3.1998", "14031998" or "1998-03-14" as YYYY-MM-DD; null if it is not a day of the calendar. */
export function parseBirthDate(typed) {
  const parts = FORMS.map((form) => form.exec(typed.trim())?.groups).find(Boolean);
  if (!parts) return null;
  const day = `${parts.year}-${parts.month.padStart(2, '0')}-${parts.day.padStart(2, '0')}`;
  return new Date(Date.UTC(parts.year, parts.month - 1, parts.day)).toISOString().startsWith(day) ? day : null;
}

/** Adds the slashes that a number pad lacks, as digits are typed. */
export const addSlashes = (typed) =>
  typed.replace(/^(\d{2})(\d+)$/, '$1/$2').replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
