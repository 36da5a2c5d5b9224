import type { EventType } from '@swathline/domain/schemas/events';
import { type Fault, faultSchema } from '@swathline/domain/schemas/telemetry';
import { arrayContains, not } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { telemetryReports } from '../db/schema/telemetry';
import { findNeighbour, findPairAfter, findPairAround } from './neighbours';
import type { IncomingReport } from './types';

type Search = (
  db: Queryable,
  report: IncomingReport,
  isPresent: boolean,
) => Promise<IncomingReport | undefined>;

/** How the stored reports show the start and the end of one type of event. */
export interface Condition {
  type: EventType;
  /** Undefined when `report` says nothing about the condition. */
  isPresentIn: (report: IncomingReport) => boolean | undefined;
  /** Finds the report that confirms what `report` shows. */
  findConfirmation: Search;
  /** Finds the first later report that confirms `isPresent`. */
  findNextConfirmation: Search;
}

const BREACH_CONDITION: Condition = {
  type: 'geofence',
  isPresentIn: ({ fixType, isOutside }) => (fixType === 'none' ? undefined : isOutside),
  findConfirmation: (db, report, isPresent) =>
    findPairAround(db, report, isPresent ? 'breach' : 'inside'),
  findNextConfirmation: (db, report, isPresent) =>
    findPairAfter(db, report, isPresent ? 'breach' : 'inside'),
};

function createFaultCondition(fault: Fault): Condition {
  const listsFault = arrayContains(telemetryReports.faults, [fault]);
  return {
    type: fault,
    isPresentIn: ({ faults }) => faults.includes(fault),
    findConfirmation: async (_db, report) => report,
    findNextConfirmation: (db, report, isPresent) =>
      findNeighbour(db, report, 'next', isPresent ? listsFault : not(listsFault)),
  };
}

export const CONDITIONS = [BREACH_CONDITION, ...faultSchema.options.map(createFaultCondition)];
