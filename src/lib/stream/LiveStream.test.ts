import { HEARTBEAT_INTERVAL_MS } from '@swathline/domain/schemas/stream';
import { expect, test, vi } from 'vitest';
import { LiveStream } from './LiveStream';

vi.useFakeTimers();

function connectStream() {
  const sockets = [];
  const stream = new LiveStream(
    (_url, _token, listeners) => {
      sockets.push(listeners);
      return () => listeners.onClose();
    },
    'http://127.0.0.1',
    'token',
  );
  stream.connect();
  sockets[0].onMessage('{"type":"ready"}');
  return { stream, sockets };
}

test('reconnects after missed heartbeats', () => {
  const { sockets } = connectStream();
  vi.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);
  expect(sockets).toHaveLength(2);
});

test('stays connected while heartbeats arrive', () => {
  const { sockets } = connectStream();
  for (let index = 0; index < 5; index++) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    sockets[0].onMessage('{"type":"heartbeat"}');
  }
  expect(sockets).toHaveLength(1);
});

test('does not reconnect after disconnect', () => {
  const { stream, sockets } = connectStream();
  stream.disconnect();
  vi.advanceTimersByTime(10 * HEARTBEAT_INTERVAL_MS);
  expect(sockets).toHaveLength(1);
});
