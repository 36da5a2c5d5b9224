import { DEFAULT_PARAMS, pickVersionedParams } from '@swathline/domain/mapping/params';
import type { Configuration } from '@swathline/domain/schemas/configuration';
import type { MapChanges } from '@swathline/domain/schemas/mapping';
import type { VersionedParams } from '@swathline/domain/schemas/params';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import type { Reading } from '@swathline/domain/schemas/telemetry';
import { createConfiguration } from '../airfield/configuration';

/** The firmware state of one device. `FakePeripheral` and `FakeCloudModule` both act on it. */
export class FakeRobot {
  reading: Reading;
  params = DEFAULT_PARAMS;
  claimVersion = 0;
  mapVersion = 0;
  isTheftMode = false;
  readonly zones = new Map<string, MapChanges['zones'][number]>();
  readonly corridors = new Map<string, MapChanges['corridors'][number]>();

  private readonly deletedIds = new Set<string>();

  constructor(
    readonly credentials: { serial: string; deviceToken: string; bleAuthSecret: string },
    [lat, lon]: LatLon,
  ) {
    this.reading = {
      state: 'idle',
      batteryPct: 87,
      charging: false,
      lat,
      lon,
      fixType: 'fixed',
      faults: [],
    };
  }

  getReading(): Reading {
    return this.isTheftMode ? { ...this.reading, state: 'theft' } : this.reading;
  }

  updateReading(changes: Partial<Reading>): void {
    this.reading = { ...this.reading, ...changes };
  }

  moveTo([lat, lon]: LatLon): void {
    this.updateReading({ lat, lon });
  }

  getConfiguration(): Configuration {
    return createConfiguration([...this.zones.keys()]);
  }

  /** A higher claim is a new owner, who starts with no map and the default parameters. */
  adoptClaimVersion(claimVersion: number): void {
    if (claimVersion <= this.claimVersion) return;
    this.claimVersion = claimVersion;
    this.params = DEFAULT_PARAMS;
    this.mapVersion = 0;
    this.zones.clear();
    this.corridors.clear();
    this.deletedIds.clear();
  }

  applyParams(params: VersionedParams): void {
    if (params.version > this.params.version) this.params = pickVersionedParams(params);
  }

  /** A deleted id stays deleted, so a late write on the other channel cannot restore it. */
  applyMapChanges({ zones, corridors, deletedIds }: MapChanges): void {
    for (const zone of zones) this.zones.set(zone.id, zone);
    for (const corridor of corridors) this.corridors.set(corridor.id, corridor);
    for (const id of deletedIds) this.deletedIds.add(id);
    for (const id of this.deletedIds) {
      this.zones.delete(id);
      this.corridors.delete(id);
    }
  }
}
