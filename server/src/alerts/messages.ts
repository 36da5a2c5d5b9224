import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import { getStoredPosition } from '@swathline/domain/monitoring/fix';
import { formatPosition, getMapUrl } from '@swathline/domain/monitoring/positionText';
import type { events } from '../db/schema/events';
import type { RobotRow } from '../robots/queries';

export function formatSiteTime(time: Date, timeZone: string): string {
  return `${time.toLocaleString('en-GB', { timeZone, dateStyle: 'medium', timeStyle: 'medium' })} (${timeZone})`;
}

export function composeEventMessage(
  robot: RobotRow,
  event: typeof events.$inferSelect,
): { title: string; pushBody: string; mailText: string } {
  const title = `${robot.name}: ${EVENT_TYPES[event.type].title}`;
  const time = formatSiteTime(event.at, robot.timeZone);
  const position = getStoredPosition(event);
  const mailLines = [
    title,
    '',
    `Robot: ${robot.name}`,
    `Serial: ${robot.serial}`,
    `Site: ${event.siteCode ?? 'none'}`,
    `Time: ${time}`,
    ...(event.clearedAt ? [`Cleared: ${formatSiteTime(event.clearedAt, robot.timeZone)}`] : []),
    position
      ? `Position: ${formatPosition(position)}\n${getMapUrl(position)}`
      : 'Position: unknown',
    '',
    'Open Events in the Swathline app to see and acknowledge it.',
  ];
  return {
    title,
    pushBody: [event.siteCode, robot.serial, time].filter(Boolean).join(' · '),
    mailText: mailLines.join('\n'),
  };
}
