import type { ReactNode } from 'react';
import { useAdapters } from '@/hooks/useServices';
import { ApiError } from '@/lib/api/apiClient';
import { Banner, ErrorBanner } from '../ui/Banner';
import { CloudOffIcon } from '../ui/icons';

export function SignInError({ error }: { error: unknown }): ReactNode {
  if (!useAdapters().serverUrl) {
    return (
      <Banner
        tone="warning"
        icon={CloudOffIcon}
        title="This build has no server address"
        message="Ask your administrator for a configured build."
      />
    );
  }
  if (error instanceof ApiError && error.status === null) {
    return (
      <Banner
        tone="warning"
        icon={CloudOffIcon}
        title="Connect to sign in"
        message={error.message}
      />
    );
  }
  return <ErrorBanner error={error} />;
}
