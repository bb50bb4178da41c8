/** How long a tag must be out of view before it counts again. */
export const ABSENCE_MS = 1500;

/**
 * Returns a filter for camera reads, which repeat on every frame while a tag is
 * in view. Each code is tracked separately, so two tags in view at once count
 * once each.
 */
export const createScanFilter = () => {
  const lastReadTimes = new Map();
  return {
    /** Records a read, and returns whether the tag has just come into view. */
    recordRead: (code, time) => {
      const lastReadTime = lastReadTimes.get(code) ?? -Infinity;
      lastReadTimes.set(code, time);
      return time - lastReadTime >= ABSENCE_MS;
    },
  };
};
