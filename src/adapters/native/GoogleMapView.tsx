import type { Bounds } from '@swathline/domain/geometry/bounds';
import type { GeoPoint } from '@swathline/domain/schemas/primitives';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type LatLng,
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import type {
  MapLabel,
  MapMarker,
  MapPolygon,
  MapPolyline,
  MapShape,
  MapViewProps,
} from '../mapView';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng([latitude, longitude]: GeoPoint): LatLng {
  return { latitude, longitude };
}

function toRegion({ center, latSpan, lonSpan }: Bounds): Region {
  return { ...toLatLng(center), latitudeDelta: latSpan, longitudeDelta: lonSpan };
}

function PolygonShape({ points, color, zIndex }: MapPolygon): ReactNode {
  return (
    <Polygon
      coordinates={points.map(toLatLng)}
      fillColor={color}
      strokeColor="transparent"
      strokeWidth={0}
      zIndex={zIndex}
    />
  );
}

function PolylineShape({ points, color, width, zIndex }: MapPolyline): ReactNode {
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
    />
  );
}

/** Android clips a marker's child view, and iOS loads `image` through the removed legacy bridge. */
function MarkerShape({ position, image, zIndex }: MapMarker): ReactNode {
  const [loadedImage, setLoadedImage] = useState<MapMarker['image']>();
  const markerProps = { coordinate: toLatLng(position), anchor: CENTER_ANCHOR, zIndex };
  if (Platform.OS === 'android')
    return <Marker {...markerProps} image={image} tracksViewChanges={false} />;
  return (
    <Marker {...markerProps} tracksViewChanges={loadedImage !== image}>
      <View collapsable={false}>
        <Image source={image} onLoad={() => setLoadedImage(image)} />
      </View>
    </Marker>
  );
}

function LabelShape({ position, content, zIndex }: MapLabel): ReactNode {
  // A tracked marker is redrawn on every frame.
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={!isLaidOut}
    >
      <View onLayout={() => setIsLaidOut(true)}>{content}</View>
    </Marker>
  );
}

function renderShape(shape: MapShape): ReactNode {
  switch (shape.kind) {
    case 'polygon':
      return <PolygonShape key={shape.id} {...shape} />;
    case 'polyline':
      return <PolylineShape key={shape.id} {...shape} />;
    case 'marker':
      return <MarkerShape key={shape.id} {...shape} />;
    case 'label':
      return <LabelShape key={shape.id} {...shape} />;
  }
}

export function GoogleMapView({
  baseMap,
  shapes,
  viewport,
  insets,
  isInteractive,
  onPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [isLaidOut, setIsLaidOut] = useState(false);
  // Android ignores camera and padding changes before both.
  const isReady = isMapReady && isLaidOut;

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toRegion(viewport));
  }, [isReady, viewport]);

  function handlePress({
    nativeEvent: { coordinate },
  }: {
    nativeEvent: { coordinate: LatLng };
  }): void {
    onPress?.([coordinate.latitude, coordinate.longitude]);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={baseMap}
      initialRegion={toRegion(viewport)}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onLayout={() => setIsLaidOut(true)}
      onPress={handlePress}
      onMarkerPress={handlePress}
    >
      {shapes.map(renderShape)}
    </MapView>
  );
}
