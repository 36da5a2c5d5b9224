export const OPERATOR = { email: 'operator@northfield.example', displayName: 'Maren Okafor' };
export const SUPERVISOR = {
  email: 'supervisor@northfield.example',
  displayName: 'Tomas Lindqvist',
};

export const DEMO_PIN = '246810';
export const DEMO_BLE_AUTH_SECRET = 'de'.repeat(32);
export const DEMO_TIME_ZONE = 'Europe/Amsterdam';

export const DEMO_SITES = [
  { code: 'NFD01', name: 'Northfield Airport' },
  { code: 'HBR02', name: 'Harbour Fuel Depot' },
];

export interface DemoDevice {
  serial: string;
  /** The grass area between two taxiways in which the robot works. */
  bayIndex: number;
  activity: 'mowing' | 'charging' | 'idle' | 'offline';
  isInRange: boolean;
  /** Absent for the unclaimed robot. */
  claim?: { name: string; siteCode: string; zoneNames: string[] };
}

export const UNCLAIMED_SERIAL = 'SW-20455';

export const DEMO_DEVICES: DemoDevice[] = [
  { serial: UNCLAIMED_SERIAL, bayIndex: 0, activity: 'idle', isInRange: true },
  {
    serial: 'SW-20377',
    bayIndex: 1,
    activity: 'mowing',
    isInRange: true,
    claim: { name: 'Apron North', siteCode: 'NFD01', zoneNames: ['Apron strip', 'Windsock'] },
  },
  {
    serial: 'SW-20418',
    bayIndex: 2,
    activity: 'mowing',
    isInRange: false,
    claim: { name: 'Runway East', siteCode: 'NFD01', zoneNames: ['Runway shoulder'] },
  },
  {
    serial: 'SW-20391',
    bayIndex: 3,
    activity: 'charging',
    isInRange: false,
    claim: { name: 'Taxiway Bravo', siteCode: 'NFD01', zoneNames: ['Bravo island', 'Hold point'] },
  },
  {
    serial: 'SW-19802',
    bayIndex: 4,
    activity: 'offline',
    isInRange: false,
    claim: { name: 'Fuel Depot', siteCode: 'HBR02', zoneNames: ['Tank lawn'] },
  },
];

export function getDemoCredentials(serial: string): {
  serial: string;
  pin: string;
  deviceToken: string;
  bleAuthSecret: string;
} {
  return {
    serial,
    pin: DEMO_PIN,
    deviceToken: `demo-token-${serial}`,
    bleAuthSecret: DEMO_BLE_AUTH_SECRET,
  };
}
