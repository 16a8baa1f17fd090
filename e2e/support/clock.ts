import type {DevServer} from './devServer';

export const DAY_SECONDS = 24 * 60 * 60;
const UTC_OFFSET_SECONDS = 3 * 60 * 60;
/** Longer than any test. */
const MIDNIGHT_MARGIN_SECONDS = 5 * 60;

/** The Dar es Salaam date `dayCount` days after the server's clock, which tests advance. */
export async function getServerDate(server: DevServer, dayCount = 0): Promise<string> {
  const {now} = await server.advanceClock(0);
  const offsetMs = (dayCount * DAY_SECONDS + UTC_OFFSET_SECONDS) * 1000;
  return new Date(Date.parse(now) + offsetMs).toISOString().slice(0, 10);
}

/** Moves the server past a midnight that is near, so that no test sees a day or a month end. */
export async function skipNearMidnight(server: DevServer) {
  const secondsToMidnight = DAY_SECONDS - ((Date.now() / 1000 + UTC_OFFSET_SECONDS) % DAY_SECONDS);
  if (secondsToMidnight < MIDNIGHT_MARGIN_SECONDS)
    await server.advanceClock(MIDNIGHT_MARGIN_SECONDS);
}
