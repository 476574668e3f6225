/** A browser blocks a window opened after a request, so this tab goes to the provider, which leads on to the tickets. */
export function confirmInBrowser({ pageUrl }) {
  window.location.assign(pageUrl);
  // Back can bring this very page to life again.
  return new Promise((resolve) => window.addEventListener('pageshow', () => resolve('closed'), { once: true }));
}
