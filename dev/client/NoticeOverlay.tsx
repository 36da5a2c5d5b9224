import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/IconButton';
import { XIcon } from '@/components/ui/icons';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DARK_THEME, RADIUS, SPACING } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';
import { dismissNotice, noticeStore, showNotice } from './notices';
import { SIMULATOR_SOCKET_URL } from './simulatorAdapters';

const mailSchema = z.object({ to: z.string(), subject: z.string() });

function subscribeToMail(): () => void {
  const socket = new WebSocket(`${SIMULATOR_SOCKET_URL}/mail`);
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    const { to, subject } = mailSchema.parse(JSON.parse(data));
    showNotice({ source: `Mail to ${to}`, title: subject });
  };
  return () => socket.close();
}

export function NoticeOverlay({ top }: { top: number }): ReactNode {
  const notices = useStore(noticeStore);
  useEffect(() => subscribeToMail(), []);
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={[styles.overlay, { top }]}>
        {notices.map((notice, index) => (
          <Row key={index} style={styles.notice}>
            <Touchable
              style={styles.content}
              onPress={() => {
                if (notice.onOpen) noticeStore.setState([], true);
                notice.onOpen?.();
              }}
            >
              <Text variant="caption" tone="neutral">
                {notice.source}
              </Text>
              <Text variant="bodyStrong" selectable>
                {notice.title}
              </Text>
              {notice.body !== undefined && <Text variant="caption">{notice.body}</Text>}
            </Touchable>
            <IconButton icon={XIcon} label="Dismiss" onPress={() => dismissNotice(notice)} />
          </Row>
        ))}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, gap: SPACING.xs },
  notice: {
    borderRadius: RADIUS.card,
    backgroundColor: DARK_THEME.raisedSurface,
    boxShadow: DARK_THEME.shadow,
  },
  content: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.lg },
});
