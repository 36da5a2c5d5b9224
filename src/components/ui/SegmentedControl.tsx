import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                tone={isSelected ? 'accent' : 'neutral'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  control: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.small,
  },
  selected: { backgroundColor: theme.tint.accent },
}));
