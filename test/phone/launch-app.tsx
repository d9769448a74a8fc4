import { runInThisContext } from 'node:vm';

import { configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { createNodeSocket } from '@test/sync/real-client';
import { readSignInCode } from '@test/test-account';

// Jest has no layout, so without sizes FlashList would render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => size,
    measureFirstChildLayout: () => size,
    measureItemLayout: () => ({ ...size, height: 64 }),
  };
});

// expo-router installs Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

configure({ asyncUtilTimeout: 30_000 });

/** jest-expo replaces the network globals with mocks. The outer realm still has Node's. */
function restoreNodeNetworking() {
  const { fetch, Request, Response, Headers, FormData, AbortController, AbortSignal } =
    runInThisContext('globalThis');
  Object.assign(globalThis, {
    fetch,
    Request,
    Response,
    Headers,
    FormData,
    AbortController,
    AbortSignal,
  });
  Object.assign(globalThis, { WebSocket: jest.fn(createNodeSocket) });
}

restoreNodeNetworking();

/** Renders the app's real routes on `services`. */
export function launchApp(services: Services) {
  function Wrapper({ children }: { children: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter('./src/app', { wrapper: Wrapper });
  // renderRouter installs fake timers, which would stall real requests.
  jest.useRealTimers();
  // Real responses arrive at any time, so their updates cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn(apiUrl: string, email: string) {
  await typeText('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('Sign-in code');
  await typeText('Sign-in code', await readSignInCode(apiUrl, email));
}
