import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/theme/tokens';

const SIZE = 10;

export function Dot({ color }: { color: string }): ReactNode {
  return (
    <View
      style={{ width: SIZE, height: SIZE, borderRadius: RADIUS.pill, backgroundColor: color }}
    />
  );
}
