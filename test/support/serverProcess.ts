import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export function buildServerBundle() {
  execSync('npm run --silent preserver', { stdio: 'inherit' });
}

/** Runs the production bundle, or another entry that logs its address, on a free loopback port. */
export async function startServerProcess(
  { databaseUrl, smtpUrl },
  nodeArguments = ['server/dist/main.js'],
) {
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'alerts@swathline.example',
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = /listening at (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
    exitCode.then((code) => reject(new Error(`${nodeArguments.at(-1)} exited with code ${code}`)));
  });
  return {
    url,
    pid: child.pid,
    /** Resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
