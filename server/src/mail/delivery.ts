import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { users } from '../db/schema/accounts';
import { hasLinkedRobot } from '../robots/queries';
import type { MailJob } from './mailQueue';

async function sendMailJob(
  { database, mailer }: ServerContext,
  { userId, robotId, subject, text }: MailJob,
): Promise<void> {
  const [recipient] = await database
    .select({ email: users.email })
    .from(users)
    .where(and(eq(users.id, userId), robotId ? hasLinkedRobot(userId, robotId) : undefined));
  if (recipient?.email) await mailer.sendMail({ to: recipient.email, subject, text });
}

export async function sendQueuedMail(context: ServerContext, signal?: AbortSignal): Promise<void> {
  let jobCount: number;
  do {
    jobCount = await context.mailQueue.processJobs((job) => sendMailJob(context, job));
  } while (jobCount > 0 && !signal?.aborted);
}
