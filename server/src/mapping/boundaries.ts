import {
  type Boundary,
  BOUNDARY_PROBLEM_MESSAGES,
  validateBoundary,
} from '@swathline/domain/mapping/boundary';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import { HttpError } from '../http/errors';

export function requireValidBoundary(polygon: LatLon[]): Boundary {
  const boundary = validateBoundary(polygon);
  if (boundary.problem)
    throw new HttpError(400, boundary.problem, BOUNDARY_PROBLEM_MESSAGES[boundary.problem]);
  return boundary;
}
