import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { IconButton } from './IconButton';
import { XIcon } from './icons';
import { Column, Row } from './Layout';
import { Text } from './Text';

const MAX_DIALOG_WIDTH = 440;

export interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A sheet at the bottom of the screen, within thumb reach. It is visible while it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + TOUCH_TARGET }]}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <Column fill>
              <Text variant="heading" role="heading">
                {title}
              </Text>
            </Column>
            <IconButton icon={XIcon} label="Close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {message !== undefined && <Text tone="neutral">{message}</Text>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    backgroundColor: theme.surface,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  header: { paddingTop: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
