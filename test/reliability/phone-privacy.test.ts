import { startDevServer, type DevServer } from '@test/dev-server';
import { createRealClient, signInWithCode } from '@test/sync/real-client';
import { closeClients, waitUntil, type TestClient } from '@test/sync/test-client';
import { createEmailAddress } from '@test/test-account';

import { ENTERED_TEXTS, fillPhone } from './fill-phone';
import { readAllRecords } from './read-records';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
});
afterEach(closeClients);
afterAll(() => server.stop());

async function createFilledPhone() {
  const email = createEmailAddress();
  const client = await createRealClient({ apiUrl: server.apiUrl, email });
  await fillPhone(client);
  return { client, email, userId: client.manager.getState().session!.userId };
}

function findEnteredTexts(text: string) {
  return ENTERED_TEXTS.filter((enteredText) => text.includes(enteredText));
}

/** Everything that the signed-in user's screens can read. */
async function readVisibleText(client: TestClient) {
  const { storage, queryCache } = client.engine.data;
  return JSON.stringify([
    await readAllRecords(client),
    client.getCommands(),
    await storage.readValue('values/editor'),
    queryCache.getResult('report'),
  ]);
}

async function expireSession(client: TestClient) {
  const { api } = client.manager.getState();
  await api.POST('/auth/sign-out');
  await api.GET('/account');
  await waitUntil(() => client.getSessionStatus() === 'expired');
}

describe('encryption', () => {
  it('lets the owner read every entered text after a restart', async () => {
    const { client } = await createFilledPhone();

    await client.restart();

    expect(findEnteredTexts(await readVisibleText(client))).toEqual(ENTERED_TEXTS);
  });

  it("leaves no entered text in AsyncStorage's keys and values, or in file names", async () => {
    const { client, email } = await createFilledPhone();
    const { keyValueStorage, files } = client.services;

    const storedText = [...keyValueStorage.values, ...files.contents.keys()].join();
    const decodedText = [...keyValueStorage.values.values()]
      .map((value) => Buffer.from(value.slice(value.indexOf(':') + 1), 'base64').toString())
      .join();

    expect(findEnteredTexts(storedText + decodedText)).toEqual([]);
    expect(storedText + decodedText).not.toContain(email);
  });

  it('downloads the records again after the key is lost', async () => {
    const { client, email, userId } = await createFilledPhone();
    const expectedRecords = await readAllRecords(client);
    client.services.secureStorage.values.delete(`dirhami.key.${userId}`);

    await client.restart();
    const statusAtLaunch = client.getSessionStatus();
    await signInWithCode(client, email);
    await client.reconnect();

    expect(statusAtLaunch).toBe('signedOut');
    expect(await readAllRecords(client)).toEqual(expectedRecords);
  });
});

describe.each([
  ['a sign-out', (client: TestClient) => client.manager.signOut()],
  ['an expired session', expireSession],
])('a second user after %s', (_, endSession) => {
  async function switchUser() {
    const { client } = await createFilledPhone();
    const [imagePath] = client.views
      .getRecords('expenses')
      .flatMap((expense) => expense.receiptImagePath ?? []);
    await endSession(client);
    await signInWithCode(client, createEmailAddress());
    await client.reconnect();
    return { client, imagePath: imagePath! };
  }

  it("neither sees nor sends the first user's data", async () => {
    const { client } = await switchUser();

    await client.restart();

    expect(findEnteredTexts(await readVisibleText(client))).toEqual([]);
    expect(client.engine.data.store.getCheckpoint()).toMatchObject({
      cursor: 0,
      hasCompletedFirstSync: true,
    });
  });

  it("cannot open the first user's photo", async () => {
    const { client, imagePath } = await switchUser();

    expect(await client.engine.media.getImageUri(imagePath)).toBeNull();
  });
});

it('leaves nothing on the phone after a sign-out', async () => {
  const { client } = await createFilledPhone();

  await client.manager.signOut();

  const { keyValueStorage, secureStorage, files } = client.services;
  expect([...keyValueStorage.values, ...secureStorage.values, ...files.contents]).toEqual([]);
});
