import { afterAll } from 'vitest';
import { startTestServer } from './testServer';

/** Starts a server for the calling Vitest file. */
export async function setUpServer(options) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
