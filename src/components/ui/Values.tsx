import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextTone } from '@/theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ValueProps {
  label: string;
  value: string;
  tone?: TextTone;
}

export function ValueRow({ label, value, tone }: ValueProps): ReactNode {
  return (
    <Row gap="lg" accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text tone="neutral" style={styles.label}>
        {label}
      </Text>
      <Column fill>
        <Text variant="bodyStrong" tone={tone} align="right">
          {value}
        </Text>
      </Column>
    </Row>
  );
}

/** A large live value under a small label. */
export function Figure({ label, value, unit, tone }: ValueProps & { unit?: string }): ReactNode {
  return (
    <Column
      accessible
      aria-label={[`${label}:`, value, unit].join(' ').trim()}
      style={styles.figure}
    >
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      <Row gap="xs" style={styles.quantity}>
        <Text variant="title" tone={tone} isTabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant="bodyStrong" tone="neutral" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flexShrink: 0, maxWidth: '60%' },
  figure: { flexGrow: 1, flexShrink: 1 },
  quantity: { alignItems: 'baseline' },
  unit: { flexShrink: 0 },
});
