export function createFakeClock(now: number, timeZone: string) {
  const clock = {
    now,
    timeZone,
    getNow: () => clock.now,
    getTimeZone: () => clock.timeZone,
  };
  return clock;
}
