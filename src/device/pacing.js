/** Lets the screen draw and taps through before more work starts. */
export const breathe = () => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Calls `work` on each item, pausing after every `sliceMs` of work.
 * `onPause` gets the share of the items that is done.
 */
export async function forEachPaced(items, work, { sliceMs, onPause }) {
  let pauseAt = Date.now() + sliceMs;
  for (let index = 0; index < items.length; index++) {
    work(items[index], index);
    if (Date.now() >= pauseAt) {
      onPause?.((index + 1) / items.length);
      await breathe();
      pauseAt = Date.now() + sliceMs;
    }
  }
}
