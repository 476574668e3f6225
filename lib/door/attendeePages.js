/** The pages of a guest list once one of its tickets has changed. The row stays in place, and the counts follow. */
export function withTicket(pages, ticket) {
  const before = pages.flatMap((page) => page.attendees).find(({ id }) => id === ticket.id);
  if (!before) return pages;
  const recount = ([status, count]) => [
    status,
    count + Number(status === ticket.status) - Number(status === before.status),
  ];
  return pages.map((page) => ({
    ...page,
    attendees: page.attendees.map((other) => (other === before ? ticket : other)),
    counts: Object.fromEntries(Object.entries(page.counts).map(recount)),
  }));
}
