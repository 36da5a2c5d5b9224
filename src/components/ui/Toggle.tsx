import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BRAND_COLOR, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a 48 pt target; the platform's own is 31 pt high. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

export function ToggleRow({
  description,
  ...toggleProps
}: ToggleProps & { description: string }): ReactNode {
  return (
    <Row gap="md">
      <Column fill>
        <Text variant="bodyStrong">{toggleProps.label}</Text>
        <Text variant="caption" tone="neutral">
          {description}
        </Text>
      </Column>
      <Toggle {...toggleProps} />
    </Row>
  );
}

const useStyles = createThemedStyles((theme) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: theme.border },
  trackOn: { backgroundColor: BRAND_COLOR, alignItems: 'flex-end' },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.placeholder,
  },
  thumbOn: { backgroundColor: theme.text.onBrand },
}));
