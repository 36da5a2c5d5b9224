import type { ReactNode } from 'react';
import { BRAND_COLOR, RADIUS, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'floating' | 'primary';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} aria-label={label} style={[styles.plain, styles[variant]]}>
      <Icon icon={icon} size="large" tone={variant === 'primary' ? 'onBrand' : 'primary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  plain: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  floating: { backgroundColor: theme.surface, boxShadow: theme.shadow },
  primary: { backgroundColor: BRAND_COLOR },
}));
