import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ICON_SIZE, type TextTone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { IconComponent } from './icons';

interface IconProps {
  icon: IconComponent;
  tone?: TextTone;
  size?: keyof typeof ICON_SIZE;
}

export function Icon({ icon: Glyph, tone = 'primary', size = 'medium' }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useTheme().text[tone]} size={ICON_SIZE[size]} />
    </View>
  );
}
