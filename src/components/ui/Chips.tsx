import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from './Icon';
import { ChevronDownIcon } from './icons';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_CHIP_WIDTH = 220;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  hasMenu?: boolean;
}

export function Chip({ label, isSelected, onPress, hasMenu }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'neutral';
  return (
    <Touchable onPress={onPress} aria-selected={isSelected} style={styles.target}>
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="captionStrong" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDownIcon} tone={tone} size="small" />}
      </Row>
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge. `isInPadding` cancels its parent's padding. */
export function ChipBar({
  children,
  isInPadding,
}: {
  children: ReactNode;
  isInPadding?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, isInPadding && styles.outdented]}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    maxWidth: MAX_CHIP_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  selected: { borderColor: theme.text.accent, backgroundColor: theme.tint.accent },
  bar: { flexGrow: 0, flexShrink: 0 },
  outdented: { marginHorizontal: -SPACING.lg },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
