import type { GeoPoint } from '@swathline/domain/schemas/primitives';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Polygon, Polyline, Svg } from 'react-native-svg';
import { fitToBox } from '@/lib/fitToBox';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { BotIcon } from './icons';

const SIZE = 56;

interface ThumbnailProps {
  outlines: GeoPoint[][];
  paths?: GeoPoint[][];
  isMuted?: boolean;
}

/** A small drawing of zones and of the paths on them. */
export function Thumbnail({ outlines, paths = [], isMuted }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const points = [...outlines, ...paths].flat();
  if (points.length === 0) {
    return (
      <View style={styles.frame}>
        <Icon icon={BotIcon} tone="neutral" size="large" />
      </View>
    );
  }

  const { formatPoints } = fitToBox(points, { width: SIZE, height: SIZE, margin: SPACING.xs });
  const tone = isMuted ? 'neutral' : 'success';
  return (
    <View style={styles.frame} aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        {outlines.map((outline, index) => (
          <Polygon
            key={index}
            points={formatPoints(outline)}
            fill={theme.tint[tone]}
            stroke={theme.text[tone]}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        ))}
        {paths.map((path, index) => (
          <Polyline
            key={index}
            points={formatPoints(path)}
            fill="none"
            stroke={theme.text.accent}
            strokeWidth={0.5}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: theme.raisedSurface,
  },
}));
