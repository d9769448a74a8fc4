/**
 * Records when the app itself opened the camera, a share sheet or another app, so that app lock can
 * tell these background periods from the user leaving.
 */
interface ActivityPeriod {
  startTimeMs: number;
  endTimeMs: number;
}

/** Time for another app to reach the foreground after its launch call has resolved. */
const LAUNCH_TIMEOUT_MS = 3_000;
/** After this long the phone may have changed hands, whatever opened the other app. */
const MAXIMUM_BACKGROUND_DURATION_MS = 5 * 60_000;

let periods: ActivityPeriod[] = [];

/** Tracks a call that settles when the user returns, such as the camera. */
export function trackExternalActivity<Result>(promise: Promise<Result>): Promise<Result> {
  return trackPeriod(promise, 0);
}

/** Tracks a call that settles before the app enters the background, such as opening a link. */
export function trackExternalLaunch<Result>(promise: Promise<Result>): Promise<Result> {
  return trackPeriod(promise, LAUNCH_TIMEOUT_MS);
}

/** Call on return to the foreground, with the `Date.now()` at which the app left it. */
export function wasBackgroundedByExternalActivity(backgroundTimeMs: number): boolean {
  const durationMs = Date.now() - backgroundTimeMs;
  // A negative duration means that the system clock was set back.
  if (durationMs < 0 || durationMs > MAXIMUM_BACKGROUND_DURATION_MS) return false;
  return periods.some(
    ({ startTimeMs, endTimeMs }) =>
      startTimeMs <= backgroundTimeMs && backgroundTimeMs <= endTimeMs,
  );
}

function trackPeriod<Result>(promise: Promise<Result>, extensionMs: number): Promise<Result> {
  const period = { startTimeMs: Date.now(), endTimeMs: Infinity };
  const expiryTimeMs = period.startTimeMs - MAXIMUM_BACKGROUND_DURATION_MS;
  periods = [...periods.filter(({ endTimeMs }) => endTimeMs >= expiryTimeMs), period];
  return promise.finally(() => {
    period.endTimeMs = Date.now() + extensionMs;
  });
}
