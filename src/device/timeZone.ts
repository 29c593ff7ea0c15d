const PROBE_YEAR = 2001;
/** Hermes caches 32 intervals, so an instant that is 120 probes old has been evicted. */
const PROBE_MONTH_COUNT = 120;

let probeIndex = 0;

/**
 * Hermes caches the UTC offset and detects a new time zone only on a cache miss. Reading the local
 * hour of an instant far from all recently read ones forces a miss.
 */
export function refreshTimeZone(): void {
  probeIndex = (probeIndex + 1) % PROBE_MONTH_COUNT;
  new Date(Date.UTC(PROBE_YEAR, 2 * probeIndex, 15)).getHours();
}
