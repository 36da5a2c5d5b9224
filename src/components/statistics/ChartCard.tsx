import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { formatNumber, type Quantity } from '@/lib/format/units';
import type { Tone } from '@/theme/tokens';
import { FONTS, TEXT_STYLES } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Figure } from '../ui/Values';

const CHART_HEIGHT = 170;
const HORIZONTAL_BAR_HEIGHT = 32;

interface ChartCardProps {
  title: string;
  total: Quantity;
  bars: { label: string; value: number }[];
  tone: Tone;
  emptyMessage: string;
  /** Horizontal bars on an axis of whole numbers. */
  isCount?: boolean;
}

export function ChartCard({
  title,
  total,
  bars,
  tone,
  emptyMessage,
  isCount,
}: ChartCardProps): ReactNode {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const isEmpty = bars.every(({ value }) => value === 0);
  const description = bars
    .map(({ label, value }) => `${label} ${formatNumber(value, 1)}`)
    .join(', ');

  return (
    <Card gap="xs">
      <Figure label={title} {...total} />
      {isEmpty && <Text tone="neutral">{emptyMessage}</Text>}
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {!isEmpty && width > 0 && (
          <BarChart
            data={bars}
            xKey="label"
            yKey="value"
            width={width}
            height={isCount ? (bars.length + 2) * HORIZONTAL_BAR_HEIGHT : CHART_HEIGHT}
            orientation={isCount ? 'horizontal' : 'vertical'}
            barRadius={3}
            formatYLabel={(value) =>
              isCount && !Number.isInteger(value) ? '' : formatNumber(value, 2)
            }
            accessibilityLabel={`${title}: ${description}`}
            theme={{
              background: theme.surface,
              plotBackground: theme.surface,
              grid: theme.border,
              axis: theme.border,
              text: theme.text.primary,
              mutedText: theme.text.neutral,
              series: [theme.text[tone]],
              typography: { fontFamily: FONTS.regular, axisLabelSize: TEXT_STYLES.badge.fontSize },
            }}
          />
        )}
      </View>
    </Card>
  );
}
