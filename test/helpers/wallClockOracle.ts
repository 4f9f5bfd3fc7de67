// Reads the wall clock through `Intl` with a named zone, and so shares no code with src/domain.

const MINUTE_MS = 60_000;
/** Every offset and transition is a multiple of this, so one reading covers the whole block. */
const BLOCK_MS = 15 * MINUTE_MS;

const zoneCaches = new Map();

function getZoneCache(timeZone: string) {
  if (!zoneCaches.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
    zoneCaches.set(timeZone, { formatter, minutesByBlock: new Map() });
  }
  return zoneCaches.get(timeZone);
}

export function getWallClockMinute(timeZone: string, instant: number): number {
  const { formatter, minutesByBlock } = getZoneCache(timeZone);
  const blockIndex = (instant - (instant % BLOCK_MS)) / BLOCK_MS;
  if (!minutesByBlock.has(blockIndex)) {
    const [hours, minutes] = formatter.format(blockIndex * BLOCK_MS).split(':');
    minutesByBlock.set(blockIndex, Number(hours) * 60 + Number(minutes));
  }
  return minutesByBlock.get(blockIndex) + Math.floor((instant % BLOCK_MS) / MINUTE_MS);
}

/** Returns the other instant with the same wall-clock reading, if a transition repeats it. */
export function findRepeatedInstant(timeZone: string, instant: number): number | undefined {
  const minuteOfDay = getWallClockMinute(timeZone, instant);
  return [-120, -60, -30, 30, 60, 120]
    .map((shiftMin) => instant + shiftMin * MINUTE_MS)
    .find((candidate) => getWallClockMinute(timeZone, candidate) === minuteOfDay);
}

export function isMinuteInRange(minuteOfDay: number, start: number, end: number): boolean {
  return (minuteOfDay - start + 1440) % 1440 < (end - start + 1440) % 1440;
}
