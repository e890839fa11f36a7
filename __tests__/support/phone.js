import { createMemoryStorage } from './memoryStorage';

/** The stand-ins behind src/device. `resetPhone` makes it a fresh install. */
export const phone = {};

export function resetPhone() {
  phone.storage = createMemoryStorage();
}
