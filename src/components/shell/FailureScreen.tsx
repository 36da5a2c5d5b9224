import type { ReactNode } from 'react';
import { useTheme } from '@/theme/useTheme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TriangleAlertIcon } from '../ui/icons';
import { Column } from '../ui/Layout';

export function FailureScreen({ retry }: { retry: () => unknown }): ReactNode {
  return (
    <Column fill style={{ backgroundColor: useTheme().background }}>
      <EmptyState
        icon={TriangleAlertIcon}
        tone="danger"
        title="Something went wrong"
        message="Your recordings and unsent changes are still on this phone."
      >
        <Button label="Try again" variant="primary" onPress={retry} />
      </EmptyState>
    </Column>
  );
}
