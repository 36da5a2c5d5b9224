import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { users } from '../db/schema/accounts';
import { hasLinkedRobot } from '../robots/queries';
import type { MailJob } from './mailQueue';

/** Every other refusal is retried, because the administrator can repair its cause. */
const UNKNOWN_MAILBOX_REPLY = /\b55\d 5\.1\.[123]\b/;

async function sendMailJob(
  { database, mailer, log }: ServerContext,
  { userId, robotId, subject, text }: MailJob,
): Promise<void> {
  const [recipient] = await database
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.id, userId), robotId ? hasLinkedRobot(userId, robotId) : undefined));
  if (!recipient?.email) return;
  try {
    await mailer.sendMail({ to: recipient.email, subject, text });
  } catch (error) {
    if (!UNKNOWN_MAILBOX_REPLY.test(String(error))) throw error;
    log.warn({ userId }, 'mail dropped: the mailbox does not exist');
  }
}

export async function sendQueuedMail(context: ServerContext, signal?: AbortSignal): Promise<void> {
  let jobCount: number;
  do {
    jobCount = await context.mailQueue.processJobs((job) => sendMailJob(context, job));
  } while (jobCount > 0 && !signal?.aborted);
}
