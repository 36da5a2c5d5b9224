import type { MapParams, ParamValues, VersionedParams } from '../schemas/params';

/** What a robot and the server both hold after a claim. */
export const DEFAULT_PARAMS: VersionedParams = {
  cutHeightOffsetMm: 0,
  edgeOverlapCm: 10,
  corridorWidthM: 1,
  version: 0,
};

export function hasSameValues(first: ParamValues, second: ParamValues): boolean {
  return (
    first.cutHeightOffsetMm === second.cutHeightOffsetMm &&
    first.edgeOverlapCm === second.edgeOverlapCm &&
    // Firmware may store the width as a 32-bit float.
    Math.fround(first.corridorWidthM) === Math.fround(second.corridorWidthM)
  );
}

export function pickVersionedParams({
  cutHeightOffsetMm,
  edgeOverlapCm,
  corridorWidthM,
  version,
}: VersionedParams): VersionedParams {
  return { cutHeightOffsetMm, edgeOverlapCm, corridorWidthM, version };
}

/**
 * Applies the values that a robot reports to the `known` ones. The robot wins a conflict: a higher
 * version, or the same version with other values. Returns `known` itself when nothing changes.
 */
export function reconcileParams(known: MapParams, reported: VersionedParams): MapParams {
  if (reported.version < known.version) {
    return known.syncState === 'pending' ? known : { ...known, syncState: 'pending' };
  }
  if (reported.version === known.version && hasSameValues(reported, known)) {
    return known.syncState === 'pending' ? { ...known, syncState: 'synced' } : known;
  }
  return {
    ...known,
    ...pickVersionedParams(reported),
    syncState: known.syncState === 'pending' ? 'failed' : 'synced',
    conflict: pickVersionedParams(known),
  };
}

/** Applies a write that the phone made over Bluetooth, which is never a conflict in itself. */
export function applyBluetoothWrite(known: MapParams, written: VersionedParams): MapParams {
  if (known.version > written.version) return known;
  const reconciled = reconcileParams(known, written);
  const replacedOtherWrite = reconciled.conflict?.version === written.version;
  return replacedOtherWrite ? reconciled : { ...reconciled, syncState: 'synced', conflict: null };
}
