import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getErrorMessage } from '@/lib/errorMessages';
import { SPACING } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CloudOffIcon, RefreshCwIcon } from './icons';
import { Column } from './Layout';
import { Text } from './Text';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function LoadingState({ message = 'Loading…' }: { message?: string }): ReactNode {
  return (
    <Column gap="md" style={styles.loading} aria-live="polite">
      <ActivityIndicator color={useTheme().text.accent} />
      <Text variant="caption" tone="neutral">
        {message}
      </Text>
    </Column>
  );
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon={CloudOffIcon}
      tone="neutral"
      title="This could not be loaded"
      message={getErrorMessage(query.error)}
    >
      <Button label="Try again" icon={RefreshCwIcon} onPress={() => void query.refetch()} />
    </EmptyState>
  );
}

export function QueryBoundary<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
