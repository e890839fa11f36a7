/** Asks before the page is closed or reloaded. A phone has no such event. */
export function guardUnload() {}
