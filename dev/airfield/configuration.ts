import type { Configuration } from '@swathline/domain/schemas/configuration';

export const MAIN_PROFILE_ID = '5b1f3c52-7e0a-4d54-9d0e-6f1d2a7c8b01';
const EDGE_PROFILE_ID = '5b1f3c52-7e0a-4d54-9d0e-6f1d2a7c8b02';

export function createConfiguration(zoneIds: string[]): Configuration {
  return {
    firmware: '3.8.1',
    profiles: [
      {
        id: MAIN_PROFILE_ID,
        name: 'Long grass',
        zoneIds: zoneIds.slice(0, 1),
        cutHeightMm: 180,
        pattern: 'parallel',
      },
      {
        id: EDGE_PROFILE_ID,
        name: 'Signs and lights',
        zoneIds,
        cutHeightMm: 70,
        pattern: 'spiral',
      },
    ],
    schedule: [
      ...[1, 2, 3, 4, 5].map((weekday) => ({
        weekday,
        start: '06:00',
        end: '10:00',
        profileId: MAIN_PROFILE_ID,
      })),
      { weekday: 3, start: '19:00', end: '24:00', profileId: EDGE_PROFILE_ID },
      { weekday: 7, start: '22:00', end: '02:00', profileId: EDGE_PROFILE_ID },
    ],
  };
}
