/**
 * The one splice that turns `previous` into `next`. Records are never changed
 * in place, so those that are the same object are the same record.
 */
export function findSplice(previous, next) {
  const shortest = Math.min(previous.length, next.length);
  let start = 0;
  while (start < shortest && previous[start] === next[start]) {
    start++;
  }
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (
    previousEnd > start &&
    nextEnd > start &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd--;
    nextEnd--;
  }
  return { start, previousEnd, nextEnd };
}
