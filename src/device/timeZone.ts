/**
 * The last years that Hermes passes to the system unchanged. A past year would hide the change
 * between two zones that had the same offset then, such as Athens and Istanbul.
 */
const FIRST_PROBE_YEAR = 2034;
/** More than the 32 intervals that Hermes caches. */
const PROBE_MONTH_COUNT = 48;

/**
 * Hermes caches the UTC offset and detects a new time zone only on a cache miss. Reading the local
 * hour of more instants than the cache holds forces one.
 */
export function refreshTimeZone(): void {
  for (let monthIndex = 0; monthIndex < PROBE_MONTH_COUNT; monthIndex++) {
    new Date(Date.UTC(FIRST_PROBE_YEAR, monthIndex, 15)).getHours();
  }
}
