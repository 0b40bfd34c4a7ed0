/** A clock that moves only when a test moves it. */
export function createTestClock(startTime: Date | string = new Date()) {
  let timeMs = new Date(startTime).getTime();
  return {
    getCurrentTime: () => new Date(timeMs),
    setTime(time: Date | string) {
      timeMs = new Date(time).getTime();
    },
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
  };
}
