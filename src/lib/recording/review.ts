import { type Boundary, validateBoundary } from '@swathline/domain/mapping/boundary';
import { findTrim, type Trim } from '@swathline/domain/mapping/trim';
import type { TimedPoint } from '@swathline/domain/schemas/primitives';

export interface BoundaryReview {
  /** What Save would store. */
  boundary: Boundary;
  trim: Trim | null;
}

export function reviewBoundary(points: TimedPoint[], isTrimmed: boolean): BoundaryReview {
  const recorded = validateBoundary(points);
  const trim = findTrim(recorded);
  return { boundary: isTrimmed && trim ? trim.boundary : recorded, trim };
}
