import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Row } from './Layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useTheme().tint[tone] }]}>
      {icon && <Icon icon={icon} tone={tone} size="small" />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
