/** Asks before the page is closed or reloaded. Returns a function that stops it. */
export function guardUnload() {
  const ask = event => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
