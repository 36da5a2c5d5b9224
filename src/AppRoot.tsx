import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { Adapters } from '@/adapters/adapters';
import { AppProviders } from '@/components/shell/AppProviders';

const routes = require.context('./app');

export function AppRoot({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
