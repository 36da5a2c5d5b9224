import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone, TOUCH_TARGET } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { CardGroup } from './Card';
import { Icon } from './Icon';
import { ChevronRightIcon, type IconComponent } from './icons';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Monospaced, for serials and site codes. */
  identifier?: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  identifier,
  description,
  icon,
  tone = 'accent',
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const backgroundColor = useTheme().tint[tone];
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && (
        <View style={[styles.icon, { backgroundColor }]}>
          <Icon icon={icon} tone={tone} />
        </View>
      )}
      {leading}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="neutral">
            {description}
          </Text>
        )}
        {identifier !== undefined && (
          <Text variant="mono" tone="neutral">
            {identifier}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRightIcon} tone="neutral" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A row that is a card of its own. */
export function ListCard(props: ListRowProps): ReactNode {
  return (
    <CardGroup>
      <ListRow {...props} />
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.control },
});
