/** Downloads the event as an iCalendar file. */
export async function addToCalendar(event) {
  const { calendarFile } = await import('./calendarFile');
  const href = URL.createObjectURL(new Blob([calendarFile(event)], { type: 'text/calendar' }));
  Object.assign(document.createElement('a'), { href, download: 'lampion.ics' }).click();
  URL.revokeObjectURL(href);
}
