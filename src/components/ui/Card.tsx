import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Column, type LayoutProps } from './Layout';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" tone="neutral" role="heading">
      {children}
    </Text>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** Padded content inside a `CardGroup`. */
export function CardSection({ style, ...props }: LayoutProps): ReactNode {
  return <Column gap="md" {...props} style={[useStyles().section, style]} />;
}

export function Card({
  label,
  children,
  style,
  ...props
}: LayoutProps & { label?: string }): ReactNode {
  return (
    <CardSection {...props} style={[useStyles().card, style]}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      {children}
    </CardSection>
  );
}

/** A card whose children reach its edges, with a divider between them. */
export function CardGroup({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={label !== undefined && styles.labelled}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <View style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  section: { padding: SPACING.lg },
  labelled: { marginTop: SPACING.xs },
  divider: { height: 1, backgroundColor: theme.border },
}));
