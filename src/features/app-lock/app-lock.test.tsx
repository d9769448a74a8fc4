import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { use } from 'react';
import { AppState, type AppStateStatus, Text } from 'react-native';

import { OverlayLockContext } from '@/components/layout/overlay';
import { ServicesContext } from '@/services/context';
import { trackExternalActivity } from '@/services/external-activity';
import { type Session, SyncProvider, useSession } from '@/sync';
import { createFakeServices, type FakeServices } from '@test/fakes';
import { StubServer } from '@test/sync/stub-server';
import { ACCOUNT, createFakeSocket } from '@test/sync/test-client';

import { AppLockProvider, AppLockRow } from '.';

const CONTENT = 'Outstanding AED 210.00';
const LOCK_TITLE = 'Dirhami is locked';
const MINUTE_MS = 60_000;

const appStateListeners = new Set<(appState: AppStateStatus) => void>();
let services: FakeServices;
let session: Session;
let renders: { isSignedIn: boolean; areSheetsHidden: boolean }[];
let nowMs = Date.now();

beforeEach(() => {
  services = createFakeServices();
  Object.assign(globalThis, {
    fetch: new StubServer().fetch,
    WebSocket: jest.fn(createFakeSocket),
  });
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
});

function recordRender(currentSession: Session, areSheetsHidden: boolean) {
  session = currentSession;
  renders.push({ isSignedIn: currentSession.status === 'signedIn', areSheetsHidden });
}

function Content() {
  recordRender(useSession(), use(OverlayLockContext).isContentHidden);
  return (
    <>
      <Text>{CONTENT}</Text>
      <AppLockRow />
    </>
  );
}

async function launchApp() {
  renders = [];
  render(
    <ServicesContext value={services}>
      <SyncProvider>
        <AppLockProvider>
          <Content />
        </AppLockProvider>
      </SyncProvider>
    </ServicesContext>,
  );
  await waitFor(() => expect(session.status).not.toBe('loading'));
}

async function relaunchApp() {
  screen.unmount();
  await launchApp();
}

async function signIn() {
  await act(() => session.signIn('token-1', ACCOUNT));
  await screen.findByText(CONTENT);
}

async function setSwitch(value: boolean) {
  fireEvent(screen.getByLabelText('App lock'), 'valueChange', value);
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/** Leaves the lock on and the app open. Each later prompt fails unless a test allows it. */
async function launchWithLock() {
  await launchApp();
  await signIn();
  await setSwitch(true);
  await waitFor(() => expect(services.biometrics.isAppSwitcherProtected).toBe(true));
  services.biometrics.shouldAuthenticate = false;
  services.biometrics.promptMessages = [];
}

async function changeAppState(...appStates: AppStateStatus[]) {
  for (const appState of appStates) {
    nowMs += 1;
    AppState.currentState = appState;
    await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
  }
}

/** Returns the function that ends the activity. */
function startExternalActivity() {
  let resolveActivity: (value: null) => void;
  const activity = trackExternalActivity(new Promise((resolve) => (resolveActivity = resolve)));
  return async () => {
    resolveActivity(null);
    await activity;
  };
}

it('does not lock while the setting is off', async () => {
  await launchApp();
  await signIn();

  await changeAppState('background', 'active');

  expect(screen.getByText(CONTENT)).toBeVisible();
  expect(services.biometrics.promptMessages).toEqual([]);
});

it('hides the content from the first render of a launch', async () => {
  await launchWithLock();

  await relaunchApp();

  await screen.findByText(LOCK_TITLE);
  expect(screen.queryByText(CONTENT)).toBeNull();
  expect(renders).not.toContainEqual({ isSignedIn: true, areSheetsHidden: false });
});

it('unlocks on launch when authentication succeeds', async () => {
  await launchWithLock();
  services.biometrics.shouldAuthenticate = true;

  await relaunchApp();

  await screen.findByText(CONTENT);
  expect(services.biometrics.promptMessages).toEqual(['Unlock Dirhami']);
});

it('locks on entering the background, before any prompt', async () => {
  await launchWithLock();

  await changeAppState('inactive', 'background');

  expect(screen.queryByText(CONTENT)).toBeNull();
  expect(renders.at(-1)?.areSheetsHidden).toBe(true);
  expect(services.biometrics.promptMessages).toEqual([]);
});

it('prompts once on return, and not again when the failed prompt closes', async () => {
  await launchWithLock();

  await changeAppState('background', 'active', 'inactive', 'active');

  await screen.findByText('We couldn’t confirm it’s you. Try again.');
  expect(services.biometrics.promptMessages).toEqual(['Unlock Dirhami']);
});

it('unlocks from the button after a failed prompt', async () => {
  await launchWithLock();
  await changeAppState('background', 'active');
  await screen.findByText('We couldn’t confirm it’s you. Try again.');
  services.biometrics.shouldAuthenticate = true;

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByText(CONTENT)).toBeVisible();
});

it('covers the content while inactive, without locking', async () => {
  await launchWithLock();

  await changeAppState('inactive');
  const coverWhileInactive = screen.queryByTestId('privacy-cover');
  await changeAppState('active');

  expect(coverWhileInactive).not.toBeNull();
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
  expect(screen.getByText(CONTENT)).toBeVisible();
});

it('does not lock on return from the camera or share sheet', async () => {
  await launchWithLock();
  const endActivity = startExternalActivity();

  await changeAppState('background');
  await endActivity();
  await changeAppState('active');

  expect(screen.getByText(CONTENT)).toBeVisible();
  expect(services.biometrics.promptMessages).toEqual([]);
});

it('locks when an external activity outlasts its time limit', async () => {
  await launchWithLock();
  const endActivity = startExternalActivity();

  await changeAppState('background');
  nowMs += 6 * MINUTE_MS;
  await endActivity();
  await changeAppState('active');

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

it('stays off and explains itself on a phone with nothing enrolled', async () => {
  services.biometrics.hasEnrollment = false;
  await launchApp();
  await signIn();

  await setSwitch(true);

  await screen.findByText('Set up a screen lock first');
  expect(services.biometrics.isAppSwitcherProtected).toBe(false);
});

it('lets the user in after the phone has lost its enrolment', async () => {
  await launchWithLock();
  services.biometrics.hasEnrollment = false;
  await relaunchApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Turn off app lock and continue' }));

  await screen.findByText(CONTENT);
  await waitFor(() => expect(services.biometrics.isAppSwitcherProtected).toBe(false));
});

it('stays on when authentication to turn it off fails', async () => {
  await launchWithLock();

  await setSwitch(false);

  expect(services.biometrics.promptMessages).toEqual(['Turn off app lock']);
  await relaunchApp();
  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

it('is off after signing out and in again', async () => {
  await launchWithLock();

  await act(() => session.signOut());
  await signIn();

  expect(services.biometrics.isAppSwitcherProtected).toBe(false);
});
