import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_THEME, RADIUS, SPACING } from '@/theme/tokens';
import { Text } from '../ui/Text';

const MAX_LABEL_WIDTH = 120;

export function ZoneLabel({ name, area }: { name: string; area: string }): ReactNode {
  return (
    <View style={styles.label}>
      <Text variant="badge" tone="onBrand" align="center" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="badge" tone="onBrand" align="center" numberOfLines={1}>
        {area}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    padding: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: DARK_THEME.scrim,
  },
});
