import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { TextTone } from '@/theme/tokens';
import { TEXT_STYLES } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  tone?: TextTone;
  align?: 'center' | 'right';
  /** Equal-width digits, so that a live value does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useTheme().text[tone];
  return (
    <NativeText
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color, textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
