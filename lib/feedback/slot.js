/** Holds the one thing that a host component shows. Redux would not do: these carry callbacks. */
export function createSlot(content = null) {
  const listeners = new Set();
  return {
    read: () => content,
    fill(next) {
      content = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
