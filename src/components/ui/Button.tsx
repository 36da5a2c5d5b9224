import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { BRAND_COLOR, RADIUS, SPACING, type TextTone, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger';

const TONES: Record<Variant | 'disabled', { label: TextTone; icon: TextTone }> = {
  primary: { label: 'onBrand', icon: 'onBrand' },
  secondary: { label: 'primary', icon: 'accent' },
  danger: { label: 'danger', icon: 'danger' },
  disabled: { label: 'neutral', icon: 'neutral' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of its row. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  isBusy,
  fill,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const appearance = isDisabled ? 'disabled' : variant;
  const tones = TONES[appearance];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[appearance], fill && styles.fill]}
    >
      {isBusy ? (
        <ActivityIndicator color={theme.text[tones.icon]} />
      ) : (
        icon && <Icon icon={icon} tone={tones.icon} />
      )}
      <Text variant="bodyStrong" tone={tones.label} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: BRAND_COLOR },
  secondary: { backgroundColor: theme.surface, borderWidth: 1, borderColor: theme.border },
  danger: { backgroundColor: theme.tint.danger },
  disabled: { backgroundColor: theme.tint.neutral },
}));
