/** Takes hidden tabs out of reach. Phones do this unasked. */
export function detachScreens() {}
