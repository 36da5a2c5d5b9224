import type { PlanarPoint } from '@swathline/domain/geometry/projection';
import { type DOMAttributes, useRef, useState } from 'react';
import type { MapViewProps } from '@/adapters/mapView';
import { AIRFIELD_PROJECTION } from '../airfield/layout';

const MAX_TAP_MOVEMENT_PX = 6;
const ZOOM_PER_WHEEL_PX = 0.002;

/** `x` and `y` are the screen position of the projection's origin; `scale` is pixels per metre. */
interface Camera extends PlanarPoint {
  scale: number;
}

function fitCamera(
  { viewport: { center, latSpan, lonSpan }, insets }: MapViewProps,
  width: number,
  height: number,
): Camera {
  const middle = AIRFIELD_PROJECTION.project(center);
  const corner = AIRFIELD_PROJECTION.project([center[0] + latSpan, center[1] + lonSpan]);
  const freeHeight = Math.max(1, height - insets.top - insets.bottom);
  const scale = Math.min(width / (corner.x - middle.x), freeHeight / (corner.y - middle.y));
  return {
    scale,
    x: width / 2 - middle.x * scale,
    y: insets.top + freeHeight / 2 + middle.y * scale,
  };
}

/** A camera fitted to the viewport, which the user moves by dragging and with the wheel. */
export function useMapCamera(
  props: MapViewProps,
  width: number,
  height: number,
): { camera: Camera; handlers: DOMAttributes<HTMLElement> } {
  const { viewport, onPress } = props;
  const [moved, setMoved] = useState<{ viewport: MapViewProps['viewport']; camera: Camera }>();
  const dragDistanceRef = useRef(0);
  const camera = moved?.viewport === viewport ? moved.camera : fitCamera(props, width, height);
  const { x, y, scale } = camera;

  return {
    camera,
    handlers: {
      onPointerDown: () => (dragDistanceRef.current = 0),
      onPointerMove({ buttons, movementX, movementY }) {
        if (!buttons) return;
        dragDistanceRef.current += Math.hypot(movementX, movementY);
        setMoved({ viewport, camera: { scale, x: x + movementX, y: y + movementY } });
      },
      onClick({ nativeEvent: { offsetX, offsetY } }) {
        if (dragDistanceRef.current <= MAX_TAP_MOVEMENT_PX)
          onPress?.(
            AIRFIELD_PROJECTION.unproject({ x: (offsetX - x) / scale, y: (y - offsetY) / scale }),
          );
      },
      onWheel({ deltaY, nativeEvent: { offsetX, offsetY } }) {
        const factor = Math.exp(-deltaY * ZOOM_PER_WHEEL_PX);
        setMoved({
          viewport,
          camera: {
            scale: scale * factor,
            x: offsetX + (x - offsetX) * factor,
            y: offsetY + (y - offsetY) * factor,
          },
        });
      },
    },
  };
}
