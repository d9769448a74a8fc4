import {
  trackExternalActivity,
  trackExternalLaunch,
  wasBackgroundedByExternalActivity,
} from './external-activity';

function waitForMs(durationMs: number) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function enterBackgroundAfter(delayMs: number) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return Date.now();
}

beforeAll(() => jest.useFakeTimers());
// Ends every period that a test started.
afterEach(() => jest.advanceTimersByTimeAsync(3_600_000));

it('attributes nothing when no activity ran', () => {
  expect(wasBackgroundedByExternalActivity(Date.now())).toBe(false);
});

it('attributes a background period to an activity that is still running', async () => {
  void trackExternalActivity(waitForMs(60_000));
  const backgroundTimeMs = await enterBackgroundAfter(100);

  expect(wasBackgroundedByExternalActivity(backgroundTimeMs)).toBe(true);
});

it('attributes a background period to an activity that settled before the return', async () => {
  void trackExternalActivity(waitForMs(60_000));
  const backgroundTimeMs = await enterBackgroundAfter(100);
  await jest.advanceTimersByTimeAsync(61_000);

  expect(wasBackgroundedByExternalActivity(backgroundTimeMs)).toBe(true);
});

it('does not attribute leaving just after an activity ended', async () => {
  await trackExternalActivity(Promise.resolve());
  const backgroundTimeMs = await enterBackgroundAfter(100);

  expect(wasBackgroundedByExternalActivity(backgroundTimeMs)).toBe(false);
});

it('ends the period of an activity that rejects', async () => {
  await expect(trackExternalActivity(Promise.reject(new Error('failed')))).rejects.toThrow(
    'failed',
  );
  const backgroundTimeMs = await enterBackgroundAfter(100);

  expect(wasBackgroundedByExternalActivity(backgroundTimeMs)).toBe(false);
});

it.each([
  [500, true],
  [3_001, false],
])('attributes leaving %i ms after a launch resolved: %s', async (delayMs, expected) => {
  await trackExternalLaunch(Promise.resolve());
  const backgroundTimeMs = await enterBackgroundAfter(delayMs);

  expect(wasBackgroundedByExternalActivity(backgroundTimeMs)).toBe(expected);
});

it('does not attribute a background period longer than five minutes', async () => {
  await trackExternalLaunch(Promise.resolve());
  const backgroundTimeMs = await enterBackgroundAfter(100);
  await jest.advanceTimersByTimeAsync(300_001);

  expect(wasBackgroundedByExternalActivity(backgroundTimeMs)).toBe(false);
});
