import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '@/lib/errorMessages';
import { RADIUS, SPACING, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { ChevronRightIcon, type IconComponent, TriangleAlertIcon } from './icons';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconComponent;
  onPress?: () => void;
}

export function Banner({
  tone,
  title,
  message,
  icon = TriangleAlertIcon,
  onPress,
}: BannerProps): ReactNode {
  const backgroundColor = useTheme().tint[tone];
  const content = (
    <Row gap="md" style={[styles.banner, { backgroundColor }]} aria-live="polite">
      <Icon icon={icon} tone={tone} />
      <Column fill>
        <Text variant={message ? 'bodyStrong' : 'captionStrong'} tone={tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        )}
      </Column>
      {onPress && <Icon icon={ChevronRightIcon} tone={tone} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  return error ? <Banner tone="danger" title={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({ banner: { padding: SPACING.md, borderRadius: RADIUS.control } });
