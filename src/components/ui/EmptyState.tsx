import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={styles.container}>
      <View style={[styles.icon, { backgroundColor: useTheme().tint[tone] }]}>
        <Icon icon={icon} tone={tone} size="hero" />
      </View>
      <Column gap="xs">
        <Text variant="subheading" align="center">
          {title}
        </Text>
        <Text tone="neutral" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  icon: { padding: SPACING.lg, borderRadius: RADIUS.card },
});
