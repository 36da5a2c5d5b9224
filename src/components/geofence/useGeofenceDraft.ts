import { isInsidePolygon } from '@swathline/domain/geometry/containment';
import { BOUNDARY_PROBLEM_MESSAGES, validateBoundary } from '@swathline/domain/mapping/boundary';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import { useState } from 'react';

export interface GeofenceDraft {
  polygons: LatLon[][];
  selectedPolygon: LatLon[] | undefined;
  /** The corners of the area being drawn; null while not drawing. */
  corners: LatLon[] | null;
  /** Why `corners` cannot be closed yet. */
  problem: string | null;
  handleMapPress: (position: LatLon) => void;
  setCorners: (corners: LatLon[] | null) => void;
  closeArea: () => void;
  removeSelectedPolygon: () => void;
}

export function useGeofenceDraft(initialPolygons: LatLon[][]): GeofenceDraft {
  const [polygons, setPolygons] = useState(initialPolygons);
  const [corners, setCorners] = useState<LatLon[] | null>(null);
  const [selectedPolygon, setSelectedPolygon] = useState<LatLon[]>();
  const { polygon: drawnPolygon, problem } = validateBoundary(corners ?? []);

  /** Repeated taps cycle through overlapping areas, then clear the selection. */
  function selectPolygonAt(position: LatLon): void {
    const candidates = polygons.filter((polygon) => isInsidePolygon(polygon, position));
    setSelectedPolygon(
      candidates[candidates.findIndex((polygon) => polygon === selectedPolygon) + 1],
    );
  }

  return {
    polygons,
    selectedPolygon,
    corners,
    problem: problem && BOUNDARY_PROBLEM_MESSAGES[problem],
    handleMapPress: (position) =>
      corners ? setCorners([...corners, position]) : selectPolygonAt(position),
    setCorners,
    closeArea() {
      setPolygons([...polygons, drawnPolygon]);
      setCorners(null);
    },
    removeSelectedPolygon() {
      setPolygons(polygons.filter((polygon) => polygon !== selectedPolygon));
      setSelectedPolygon(undefined);
    },
  };
}
