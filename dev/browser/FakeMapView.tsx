import type { PlanarPoint } from '@swathline/domain/geometry/projection';
import type { GeoPoint } from '@swathline/domain/schemas/primitives';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { G, Polygon, Polyline, Svg } from 'react-native-svg';
import type { MapShape, MapViewProps } from '@/adapters/mapView';
import { AIRFIELD_PROJECTION } from '../airfield/layout';
import { Airfield, getGroundColor } from './Airfield';
import { useMapCamera } from './useMapCamera';

/** Draws the app's shapes over the invented airfield, with the props of the Google map. */
export function FakeMapView(props: MapViewProps): ReactNode {
  const { baseMap, isInteractive } = props;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { camera, handlers } = useMapCamera(props, width, height);
  const shapes = [...props.shapes].sort((first, second) => first.zIndex - second.zIndex);

  function toScreenPoint(point: GeoPoint): PlanarPoint {
    const { x, y } = AIRFIELD_PROJECTION.project(point);
    return { x: camera.x + x * camera.scale, y: camera.y - y * camera.scale };
  }

  function renderPath(shape: MapShape): ReactNode {
    if (!('points' in shape)) return null;
    const points = shape.points
      .map(toScreenPoint)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
    return shape.kind === 'polygon' ? (
      <Polygon key={shape.id} points={points} fill={shape.color} />
    ) : (
      <Polyline
        key={shape.id}
        points={points}
        fill="none"
        stroke={shape.color}
        strokeWidth={shape.width}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    );
  }

  function renderMarker(shape: MapShape): ReactNode {
    if (!('position' in shape)) return null;
    const { x, y } = toScreenPoint(shape.position);
    return (
      <View
        key={shape.id}
        testID={`marker-${shape.id}`}
        style={[styles.marker, { left: x, top: y }]}
      >
        {shape.kind === 'marker' ? <Image source={shape.image} /> : shape.content}
      </View>
    );
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: getGroundColor(baseMap) }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height}>
        <G transform={`translate(${camera.x} ${camera.y}) scale(${camera.scale})`}>
          <Airfield baseMap={baseMap} />
        </G>
        {shapes.map(renderPath)}
      </Svg>
      {width > 0 && shapes.map(renderMarker)}
      {isInteractive && (
        <div
          data-testid="map"
          {...handlers}
          style={{
            position: 'absolute',
            inset: 0,
            touchAction: 'none',
            cursor: 'grab',
            userSelect: 'none',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: 'translate(-50%, -50%)' },
});
