import type { Bounds } from '@swathline/domain/geometry/bounds';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { BaseMap, MapShape } from '@/adapters/mapView';
import { useAdapters, usePreferences, useUpdatePreferences } from '@/hooks/useServices';
import { fitViewport } from '@/lib/viewport';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { LocateFixedIcon, MapIcon } from '../ui/icons';
import { type Option, SegmentedControl } from '../ui/SegmentedControl';
import { listShapePoints } from './shapes';

const BASE_MAP_OPTIONS: Option<BaseMap>[] = [
  { value: 'satellite', label: 'Satellite' },
  { value: 'standard', label: 'Standard' },
  { value: 'hybrid', label: 'Hybrid' },
];

const PREVIEW_INSETS = { top: 0, bottom: 0 };
/** The controls cover the top, and the sheet's rounded corners the bottom. */
const FULL_INSETS = { top: SPACING.md + TOUCH_TARGET, bottom: RADIUS.card };

export interface SiteMapProps {
  shapes: MapShape[];
  /** The shapes that the camera keeps in view. Without any, it shows all shapes. */
  focusShapes?: MapShape[];
  /** Makes the map a still preview of this height, for use inside a scrolling screen. */
  previewHeight?: number;
  caption?: ReactNode;
  /** A further control under the recentre button. */
  control?: ReactNode;
  onPress?: (position: LatLon) => void;
}

export function SiteMap({
  shapes,
  focusShapes,
  previewHeight,
  caption,
  control,
  onPress,
}: SiteMapProps): ReactNode {
  const styles = useStyles();
  const { MapView } = useAdapters();
  const { baseMap } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [shownViewport, setShownViewport] = useState<Bounds | null>(null);
  const viewport = fitViewport(
    shownViewport,
    listShapePoints(focusShapes?.length ? focusShapes : shapes),
  );
  if (viewport !== shownViewport) setShownViewport(viewport);

  const isPreview = previewHeight !== undefined;
  const frameStyle = [styles.frame, isPreview ? { minHeight: previewHeight } : styles.fullFrame];
  if (!viewport) {
    return (
      <View style={frameStyle}>
        <EmptyState
          icon={MapIcon}
          tone="neutral"
          title="Nothing on the map yet"
          message="Zones and positions appear here."
        />
      </View>
    );
  }

  return (
    <View style={[frameStyle, isPreview && styles.still]}>
      <MapView
        baseMap={baseMap}
        shapes={shapes}
        viewport={viewport}
        insets={isPreview ? PREVIEW_INSETS : FULL_INSETS}
        isInteractive={!isPreview}
        onPress={onPress}
      />
      <View style={styles.overlay}>
        <View style={styles.controls}>
          {!isPreview && (
            <SegmentedControl
              label="Base map"
              options={BASE_MAP_OPTIONS}
              value={baseMap}
              onChange={(value) => updatePreferences({ baseMap: value })}
            />
          )}
          {caption}
        </View>
        {!isPreview && (
          <View style={styles.controls}>
            <IconButton
              variant="floating"
              icon={LocateFixedIcon}
              label="Recentre the map"
              onPress={() => setShownViewport(null)}
            />
            {control}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: { overflow: 'hidden', backgroundColor: theme.raisedSurface },
  fullFrame: { flex: 1, marginBottom: -RADIUS.card },
  still: { pointerEvents: 'none' },
  overlay: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  controls: { flexShrink: 1, minWidth: TOUCH_TARGET, gap: SPACING.sm, pointerEvents: 'box-none' },
}));
