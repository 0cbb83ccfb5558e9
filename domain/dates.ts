/** Asia/Shanghai has no daylight saving time. */
const SHANGHAI_OFFSET_MS = 8 * 60 * 60 * 1000;

/** An ISO 8601 timestamp or date, or epoch milliseconds. A date counts as midnight UTC, which is the same day in Shanghai. */
export type Instant = string | number;

function toShanghaiTimestamp(instant: Instant): string {
  return new Date(
    new Date(instant).getTime() + SHANGHAI_OFFSET_MS,
  ).toISOString();
}

/** "2025-03" */
export function toShanghaiMonth(instant: Instant): string {
  return toShanghaiTimestamp(instant).slice(0, 7);
}

/** "2025-03-01" */
export function toShanghaiDate(instant: Instant): string {
  return toShanghaiTimestamp(instant).slice(0, 10);
}

/** "00:30" */
export function toShanghaiTime(instant: Instant): string {
  return toShanghaiTimestamp(instant).slice(11, 16);
}
