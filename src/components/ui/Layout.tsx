import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from '@/theme/tokens';

export interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[gap && { gap: SPACING[gap] }, fill && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
