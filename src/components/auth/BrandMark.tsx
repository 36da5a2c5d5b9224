import type { ReactNode } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { BRAND_MARK } from '@/theme/brandMark';
import { BRAND_COLOR } from '@/theme/tokens';

const SIZE = 72;

export function BrandMark(): ReactNode {
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={BRAND_COLOR} />
      <Path
        d={BRAND_MARK.path}
        fill="none"
        stroke="white"
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
      />
      <Circle {...BRAND_MARK.dot} fill="white" />
    </Svg>
  );
}
