import { expect, test } from 'vitest';
import { createRobot } from '../../../test/support/fixtures';
import { createSquare } from '../../../test/support/geometry';
import { setUpServer } from '../../../test/support/setUpServer';
import { renderAuditDocument } from './document';

const server = await setUpServer();
const MARKUP = '<img src=x>';

const robot = await createRobot(server, { name: MARKUP });
await robot.http.patch('/account', { displayName: MARKUP });
await robot.saveZone(createSquare(100), { zoneName: MARKUP });
await robot.uploadWorkSession();
await robot.sendReports({ faults: ['lift'] });
await robot.http.post(`/events/${(await robot.listEvents())[0].id}/ack`, { note: MARKUP });
const auditExport = await robot.read('/audit-export');
const markup = renderAuditDocument(auditExport, 'metric');

test("keeps users' text as text", () => {
  expect(markup).not.toContain('<img');
});

test.each([
  ['the newest hash', auditExport.newestHash],
  ["the work session in the site's time", '27 Oct 2026, 09:00–10:00'],
  ['the alarm', 'Lifted off the ground'],
  ['the mapping session', 'Mapped the zone &lt;img src=x&gt; under NFD01 (4 points)'],
  ['the geofence change', 'Created the geofence (version 1, 5 m buffer)'],
  ['the trace', 'class="trace" points='],
  ['a scale bar', '>50 m<'],
])('holds %s', (_, expectedText) => {
  expect(markup).toContain(expectedText);
});
