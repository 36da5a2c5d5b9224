import { alertEndpoints } from '@swathline/domain/endpoints/alerts';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/lib/errorMessages';
import { SendIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';

export function TestAlertRow(): ReactNode {
  const { api } = useServices();
  const { run, status, error } = useAction(() =>
    api.request(alertEndpoints.sendTestAlert, { body: {} }),
  );
  const descriptions = {
    idle: 'Check that push and e-mail reach you',
    pending: 'Sending…',
    succeeded: 'Sent by push and e-mail',
    failed: getErrorMessage(error),
  };
  return (
    <ListRow
      icon={SendIcon}
      tone={status === 'failed' ? 'danger' : 'accent'}
      title="Send test alert"
      description={descriptions[status]}
      trailing={false}
      onPress={run}
    />
  );
}
