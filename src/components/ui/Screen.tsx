import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
  /** A bottom tab: a large title, no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** Keeps its children clear of the system bars and the keyboard. */
export function ScreenFrame({
  isTab,
  children,
}: Pick<ScreenProps, 'isTab' | 'children'>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().frame}>
      <Column fill style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom }}>
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}

export function Screen({ title, subtitle, accessory, isTab, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <ScreenFrame isTab={isTab}>
      <Row style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && <IconButton icon={ChevronLeftIcon} label="Back" onPress={router.back} />}
        <Column fill style={styles.titles}>
          <Text variant={isTab ? 'title' : 'heading'} role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="mono" tone="neutral" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {accessory}
      </Row>
      {children}
    </ScreenFrame>
  );
}

/** Scrolling content, above a fixed `footer` for the screen's primary action. */
export function ScreenBody({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Column gap="md" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: { flex: 1, backgroundColor: theme.background },
  header: {
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  tabHeader: { paddingLeft: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  titles: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingRight: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  footer: {
    padding: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: theme.border,
  },
}));
