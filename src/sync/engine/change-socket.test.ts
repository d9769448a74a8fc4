import { createFakeSocket } from '@test/sync/test-client';

import { ChangeSocket } from './change-socket';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectSocket() {
  const socket = createFakeSocket();
  const createSocket = jest.fn(() => socket);
  const onChange = jest.fn();
  const changeSocket = new ChangeSocket({ apiUrl: 'https://example.com', createSocket }, onChange);
  changeSocket.connect('token-1');
  const emitEvent = (name: 'onopen' | 'onmessage' | 'onclose', event = {}) =>
    (socket[name] as (event: object) => void)(event);
  return { socket, createSocket, onChange, changeSocket, emitEvent };
}

it('sends the token in its first message and not in the URL', () => {
  const { socket, createSocket, emitEvent } = connectSocket();

  emitEvent('onopen');

  expect(createSocket).toHaveBeenCalledWith('wss://example.com/ws');
  expect(socket.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

it('reports the change sequence', () => {
  const { onChange, emitEvent } = connectSocket();

  emitEvent('onmessage', { data: '{"changeSeq":7}' });

  expect(onChange).toHaveBeenCalledWith(7);
});

it('reports a refused token', () => {
  const { onChange, emitEvent } = connectSocket();

  emitEvent('onclose', { code: 4401 });

  expect(onChange).toHaveBeenCalledWith(null);
});

it('reconnects after the connection drops', () => {
  const { createSocket, emitEvent } = connectSocket();

  emitEvent('onclose', { code: 1006 });
  jest.advanceTimersByTime(1_000);

  expect(createSocket).toHaveBeenCalledTimes(2);
});

it('does not reconnect after close', () => {
  const { createSocket, changeSocket, emitEvent } = connectSocket();
  emitEvent('onclose', { code: 1006 });

  changeSocket.close();
  jest.runAllTimers();

  expect(createSocket).toHaveBeenCalledTimes(1);
});
