import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { NoticeOverlay } from '../client/NoticeOverlay';
import { SIMULATOR_URL } from '../client/simulatorAdapters';
import { DEMO_PIN, OPERATOR, SUPERVISOR, UNCLAIMED_SERIAL } from '../demo';

const MAX_PHONE_WIDTH = 440;
const PATH_POLL_INTERVAL_MS = 250;

const HINTS: Partial<Record<string, string>> = {
  '/sign-in': `Demo accounts: ${OPERATOR.email} and ${SUPERVISOR.email}. The code appears at the top.`,
  '/pairing': `The label on ${UNCLAIMED_SERIAL} shows the PIN ${DEMO_PIN}.`,
};

/** The frame is outside the router, and `pushState` has no event. */
function subscribeToPath(listener: () => void): () => void {
  const timer = setInterval(listener, PATH_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Shows the app at a phone's width, above a bar with hints for the demo. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  const path = useSyncExternalStore(subscribeToPath, () => window.location.pathname);
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        {children}
        <Text id="demo-bar" style={styles.bar}>
          {HINTS[path] ?? 'Development preview.'}{' '}
          <a href={SIMULATOR_URL} target="simulator" style={{ color: 'inherit' }}>
            Open the simulator
          </a>
        </Text>
        <NoticeOverlay top={SPACING.sm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#3f3f46' },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
  bar: {
    padding: SPACING.xs,
    backgroundColor: '#27272a',
    color: '#e4e4e7',
    fontSize: 12,
    textAlign: 'center',
  },
});
