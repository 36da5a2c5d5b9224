import type { Bounds } from '@swathline/domain/geometry/bounds';
import type { GeoPoint, LatLon } from '@swathline/domain/schemas/primitives';
import type { ReactNode } from 'react';
import type { ImageRequireSource } from 'react-native';

export type BaseMap = 'satellite' | 'standard' | 'hybrid';

export interface MapPolygon {
  kind: 'polygon';
  id: string;
  points: GeoPoint[];
  color: string;
  zIndex: number;
}

export interface MapPolyline extends Omit<MapPolygon, 'kind'> {
  kind: 'polyline';
  width: number;
}

export interface MapMarker {
  kind: 'marker';
  id: string;
  position: GeoPoint;
  image: ImageRequireSource;
  zIndex: number;
}

export interface MapLabel extends Omit<MapMarker, 'kind' | 'image'> {
  kind: 'label';
  /** Drawn once for each `id`. */
  content: ReactNode;
}

export type MapShape = MapPolygon | MapPolyline | MapMarker | MapLabel;

export interface MapViewProps {
  baseMap: BaseMap;
  /** A polygon has at least three points, and a polyline two. */
  shapes: MapShape[];
  /** The camera moves to this area whenever it is a new object. */
  viewport: Bounds;
  /** The edges that controls cover. The camera and the attribution stay clear of them. */
  insets: { top: number; bottom: number };
  isInteractive: boolean;
  onPress?: (position: LatLon) => void;
}
