import Slider from '@react-native-community/slider';
import { MINUTE_MS } from '@swathline/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Playback } from '@/hooks/usePlayback';
import { BRAND_COLOR, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { IconButton } from '../ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon, PauseIcon, PlayIcon } from '../ui/icons';
import { Column, Row } from '../ui/Layout';

interface TimelineProps {
  playback: Playback;
  durationMs: number;
  alarmOffsetsMs: number[];
}

export function Timeline({ playback, durationMs, alarmOffsetsMs }: TimelineProps): ReactNode {
  const styles = useStyles();
  const { border } = useTheme();
  const { offsetMs, isPlaying, seekTo, togglePlayback } = playback;
  return (
    <Row gap="xs">
      <IconButton
        variant="primary"
        icon={isPlaying ? PauseIcon : PlayIcon}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={togglePlayback}
      />
      <IconButton
        icon={ChevronLeftIcon}
        label="Back 1 minute"
        onPress={() => seekTo(offsetMs - MINUTE_MS)}
      />
      <Column fill>
        <View style={styles.marks}>
          {alarmOffsetsMs.map((alarmOffsetMs, index) => (
            <View
              key={index}
              style={[styles.mark, { left: `${(Math.max(0, alarmOffsetMs) / durationMs) * 100}%` }]}
            />
          ))}
        </View>
        <Slider
          aria-label="Timeline"
          style={styles.slider}
          value={offsetMs}
          maximumValue={durationMs}
          onValueChange={seekTo}
          tapToSeek
          minimumTrackTintColor={BRAND_COLOR}
          maximumTrackTintColor={border}
          thumbTintColor={BRAND_COLOR}
        />
      </Column>
      <IconButton
        icon={ChevronRightIcon}
        label="Forward 1 minute"
        onPress={() => seekTo(offsetMs + MINUTE_MS)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((theme) => ({
  slider: { height: TOUCH_TARGET },
  marks: { marginHorizontal: SPACING.sm },
  mark: {
    position: 'absolute',
    top: SPACING.xs,
    width: SPACING.xs,
    height: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.text.danger,
  },
}));
