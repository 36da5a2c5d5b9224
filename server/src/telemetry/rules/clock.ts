import { addMs, DAY_MS, SECOND_MS } from '@swathline/domain/time';

export const CLOCK_TOLERANCE_MS = 60 * SECOND_MS;
const MAX_REPORT_AGE_MS = 366 * DAY_MS;

/** `deviceAt` and `sentAt` are by the robot's clock, and `receivedAt` by the server's. */
export function correctReportTime(deviceAt: Date, sentAt: Date, receivedAt: Date): Date {
  const offsetMs = receivedAt.getTime() - sentAt.getTime();
  const at = Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? addMs(deviceAt, offsetMs) : deviceAt;
  const ageMs = receivedAt.getTime() - at.getTime();
  return ageMs >= 0 && ageMs <= MAX_REPORT_AGE_MS ? at : receivedAt;
}
