import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/services/context';
import { createFakeServices } from '@test/fakes';
import { buildBusiness, buildDraftSave, buildIssuedInvoice } from '@test/sync/factories';
import { StubServer } from '@test/sync/stub-server';
import { ACCOUNT, createFakeSocket } from '@test/sync/test-client';

import * as sync from '..';

let server: StubServer;
let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  server = new StubServer();
  services = createFakeServices();
  server.publishChanges({ business: buildBusiness(), invoices: [buildIssuedInvoice()] });
  Object.assign(globalThis, { fetch: server.fetch, WebSocket: jest.fn(createFakeSocket) });
});

afterEach(() => jest.useRealTimers());

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <sync.SyncProvider>{children}</sync.SyncProvider>
    </ServicesContext>
  );
}

async function launchApp<Value>(useValue: () => Value) {
  const view = renderHook(
    () => ({
      session: sync.useSession(),
      status: sync.useSyncStatus(),
      outbox: sync.useOutbox(),
      value: useValue(),
    }),
    { wrapper: Providers },
  );
  await waitFor(() => expect(view.result.current.session.status).not.toBe('loading'));
  return view;
}

async function launchAndSignIn<Value>(useValue: () => Value) {
  const view = await launchApp(useValue);
  await act(() => view.result.current.session.signIn('token-1', ACCOUNT));
  await waitFor(() => {
    const expected = { hasCompletedFirstSync: true, isSyncing: false };
    expect(view.result.current.status).toMatchObject(expected);
  });
  return view;
}

function respondWithPlan(planId: string) {
  for (let index = 0; index < 2; index += 1) {
    server.respondOnce('GET /account', () => Response.json({ ...ACCOUNT, planId }));
  }
}

it('shows a queued draft with its lines as soon as it is stored', async () => {
  const { result } = await launchAndSignIn(() => sync.useInvoice('invoice-2'));
  act(() => services.connectivity.setOnline(false));

  await act(() => result.current.outbox.enqueue(buildDraftSave({}, 'invoice-2')));

  expect(result.current.value).toMatchObject({
    isLoading: false,
    invoice: { lines: [{ lineVatFils: 1000 }], sync: { state: 'pending' } },
  });
});

it('opens a stored invoice offline after a restart', async () => {
  (await launchAndSignIn(() => null)).unmount();
  services.connectivity.setOnline(false);

  const { result } = await launchApp(() => sync.useInvoice('invoice-1'));

  await waitFor(() => expect(result.current.value.invoice?.lines).toHaveLength(1));
});

it('shows the stored result of a server query when the server is unreachable', async () => {
  respondWithPlan('pro');
  const firstLaunch = await launchAndSignIn(sync.useAccount);
  await waitFor(() => expect(firstLaunch.result.current.value.isFetching).toBe(false));
  firstLaunch.unmount();
  server.isReachable = false;

  const { result } = await launchApp(sync.useAccount);

  await waitFor(() => expect(result.current.value.error).toBeInstanceOf(sync.NetworkError));
  expect(result.current.value).toMatchObject({
    data: { planId: 'pro' },
    updatedAt: expect.any(Number),
  });
});

it('refetches a server query when the change sequence advances', async () => {
  let total = 1;
  const { result } = await launchAndSignIn(() => sync.useServerQuery(['total'], async () => total));
  await waitFor(() => expect(result.current.value).toMatchObject({ data: 1, isFetching: false }));
  total = 2;
  server.publishChanges({});

  await act(() => result.current.outbox.submit(buildDraftSave({}, 'invoice-2')));

  await waitFor(() => expect(result.current.value.data).toBe(2));
});

it('returns empty values after sign-out', async () => {
  const { result } = await launchAndSignIn(() => ({
    business: sync.useBusiness(),
    invoices: sync.useRecords('invoices'),
    invoice: sync.useInvoice('invoice-1').invoice,
    account: sync.useAccount().data,
    commands: sync.useCommands(),
  }));

  await act(() => result.current.session.signOut());

  expect(result.current.value).toEqual({
    business: null,
    invoices: [],
    invoice: null,
    account: undefined,
    commands: [],
  });
});

it('changes the date at midnight in Dubai', () => {
  jest.useFakeTimers({ now: new Date('2027-03-31T19:59:30Z') });
  const { result } = renderHook(sync.useToday);
  const dateBeforeMidnight = result.current;

  act(() => jest.advanceTimersByTime(30_000));

  expect([dateBeforeMidnight, result.current]).toEqual(['2027-03-31', '2027-04-01']);
});
