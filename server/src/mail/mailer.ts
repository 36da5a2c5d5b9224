import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendMail: (mail: { to: string; subject: string; text: string }) => Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer ignores options beside a URL, and its default timeouts are minutes long.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  return createTransport(url.href, { from });
}
