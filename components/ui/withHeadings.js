/** Puts a `{ id, heading }` before each run of items that `headingOf` gives the same heading. A run may have none. */
export function withHeadings(items, headingOf) {
  const headings = items.map(headingOf);
  return items.flatMap((item, index) => {
    const heading = headings[index];
    return heading && heading !== headings[index - 1] ? [{ id: `above ${item.id}`, heading }, item] : [item];
  });
}
