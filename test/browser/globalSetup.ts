import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { APP_URL, PORTS } from './ports';

const STARTUP_TIMEOUT_MS = 240_000;

async function fetchBundle() {
  const page = await (await fetch(APP_URL)).text();
  const response = await fetch(
    APP_URL + /<script src="([^"]+)"/.exec(page)[1].replaceAll('&amp;', '&'),
  );
  await response.arrayBuffer();
  expect(response.status).toBe(200);
}

/** Starts what `npm run dev` starts, on its own ports and database. */
export default async function startDevelopment() {
  const databaseUrl = await createTemporaryDatabase();
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    // With CI set, Metro does not reload the page when a screenshot is written.
    env: { ...process.env, ...PORTS, DATABASE_URL: databaseUrl, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stopDevelopment() {
    child.kill('SIGINT');
    await exit;
    await dropDatabase(databaseUrl);
  }

  try {
    const earlyExit = exit.then(([exitCode]) =>
      Promise.reject(new Error(`dev/main.ts exited with code ${exitCode}`)),
    );
    await Promise.race([expect(fetchBundle).toPass({ timeout: STARTUP_TIMEOUT_MS }), earlyExit]);
  } catch (error) {
    await stopDevelopment();
    throw error;
  }
  return stopDevelopment;
}
