import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailCatcher {
  smtpUrl: string;
  port: number;
  subscribe: (listener: (mail: CaughtMail) => void) => () => void;
  close: () => Promise<void>;
}

/** An SMTP server on loopback that hands each mail to its subscribers and delivers none. */
export async function startMailCatcher(requestedPort = 0): Promise<MailCatcher> {
  const listeners = new Set<(mail: CaughtMail) => void>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        listeners.forEach((listener) =>
          listener({ to: envelope.rcptTo[0].address, subject, text }),
        );
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', () => {}); // A sender that is killed resets its connection.

  const socketServer = smtpServer.listen(requestedPort, '127.0.0.1');
  await once(socketServer, 'listening');
  const { port } = socketServer.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    port,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
