import { stringify } from 'safe-stable-stringify';
import { computeSha256 } from '../auth/secrets';

/**
 * The fields that each kind of digest covers. Stored hashes depend on these lists, so a release
 * never changes them.
 */
const DIGEST_FIELDS = {
  auditEntry: [
    'ownerId',
    'sequence',
    'at',
    'siteIds',
    'robotId',
    'robotName',
    'actorId',
    'actorName',
    'change',
    'previousHash',
  ],
  mappingSession: [
    'robotId',
    'siteId',
    'siteCode',
    'authorId',
    'authorName',
    'zoneName',
    'startedAt',
    'endedAt',
    'pointCount',
    'areaM2',
    'points',
    'polygon',
    'simplifiedPolygon',
  ],
  corridor: [
    'robotId',
    'fromZoneId',
    'toZoneId',
    'path',
    'widthM',
    'authorId',
    'authorName',
    'createdAt',
  ],
  geofence: ['robotId', 'version', 'polygons', 'bufferM', 'authorId', 'authorName', 'createdAt'],
  acknowledgement: ['robotId', 'type', 'ackBy', 'ackByName', 'ackAt', 'ackNote'],
  workSession: [
    'robotId',
    'siteCode',
    'start',
    'end',
    'areaM2',
    'endReason',
    'pointCount',
    'trace',
    'overview',
    'detailLevels',
  ],
} as const;

type DigestKind = keyof typeof DIGEST_FIELDS;
type DigestField<Kind extends DigestKind> = (typeof DIGEST_FIELDS)[Kind][number];

/** The SHA-256 of the covered values as a JSON array, with object keys sorted. */
export function computeDigest<Kind extends DigestKind>(
  kind: Kind,
  record: Record<DigestField<Kind>, unknown>,
): string {
  const fields: readonly DigestField<Kind>[] = DIGEST_FIELDS[kind];
  return computeSha256(stringify(fields.map((field) => record[field])));
}
