import { randomUUID } from 'node:crypto';
import { createStripes, toPosition } from './geometry';
import { createHttpClient, getBody, listAllItems } from './httpClient';

export const INSIDE = { xy: [50, 50] };
export const OUTSIDE = { xy: [110, 50] };

/** A claimed robot, driven through the HTTP API as its owner and as its device. */
export class TestRobot {
  constructor(server, { id, owner, site, device }) {
    Object.assign(this, { server, id, owner, site, device });
    this.path = `/robots/${id}`;
    this.http = owner.http;
    this.deviceHttp = createHttpClient(server.url, device.deviceToken);
  }

  /** The time `offsetS` seconds from now. */
  getTime(offsetS = 0) {
    return new Date(this.server.clock.getNow().getTime() + offsetS * 1000).toISOString();
  }

  read(subpath = '') {
    return getBody(this.http.get(this.path + subpath));
  }

  listEvents(type) {
    return listAllItems(this.http, `${this.path}/events${type ? `?type=${type}` : ''}`);
  }

  /** `xy` is the position in metres, and `ageS` how long ago the report was made. */
  createReport({ xy = INSIDE.xy, ageS = 0, ...fields } = {}) {
    const [lat, lon] = toPosition(xy);
    return {
      id: randomUUID(),
      at: this.getTime(-ageS),
      state: 'mowing',
      batteryPct: 80,
      charging: false,
      lat,
      lon,
      fixType: 'fixed',
      ...fields,
    };
  }

  postTelemetry(reports, fields) {
    return this.deviceHttp.post('/device/telemetry', {
      sentAt: this.getTime(),
      reports: reports.map((report) => this.createReport(report)),
      ...fields,
    });
  }

  /** Sends each report in a request of its own, and returns the last instructions. */
  async sendReports(...reports) {
    let instructions;
    for (const report of reports) instructions = await getBody(this.postTelemetry([report]));
    return instructions;
  }

  putGeofence(polygons, version, bufferM = 5) {
    return this.http.put(`${this.path}/geofence`, { polygons, bufferM, version });
  }

  setTheftMode(active, http = this.http) {
    return http.post(`${this.path}/theft`, { active });
  }

  postMappingSession(polygon, fields) {
    return this.http.post('/mapping-sessions', this.createMappingSession(polygon, fields));
  }

  createMappingSession(polygon, fields) {
    const startedAt = this.getTime();
    return {
      id: randomUUID(),
      robotId: this.id,
      siteId: this.site?.id,
      siteCode: this.site?.code,
      zoneName: 'Strip',
      startedAt,
      endedAt: startedAt,
      points: polygon.map((position) => [...position, Date.parse(startedAt)]),
      polygon,
      extendGeofence: true,
      ...fields,
    };
  }

  async saveZone(polygon, fields) {
    return (await getBody(this.postMappingSession(polygon, fields))).zone;
  }

  createWorkSession({ start = this.getTime(-7200), end = this.getTime(-3600), ...fields } = {}) {
    return {
      id: randomUUID(),
      start,
      end,
      areaM2: 6000,
      endReason: 'completed',
      trace: createStripes(600, Date.parse(start)),
      ...fields,
    };
  }

  async uploadWorkSession(fields) {
    const workSession = this.createWorkSession(fields);
    await getBody(this.deviceHttp.post('/device/work-sessions', workSession));
    return workSession;
  }
}
