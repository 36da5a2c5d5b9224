import type { Robot } from '@swathline/domain/schemas/robots';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Product } from '@/adapters/billing';
import { useAction } from '@/hooks/useAction';
import { useFleet } from '@/hooks/useRobotQuery';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/lib/errorMessages';
import { joinDetails } from '@/lib/format/labels';
import { formatDate } from '@/lib/format/time';
import { canEditRobot } from '@/lib/robotConnection';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { CircleCheckIcon, CloudIcon, CreditCardIcon, InfoIcon, RefreshCwIcon } from '../ui/icons';
import { Column } from '../ui/Layout';
import { QueryList } from '../ui/QueryList';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/Values';

function SubscriptionCard({
  robot,
  product,
}: {
  robot: Robot;
  product: Product | undefined;
}): ReactNode {
  const { billing, queryClient } = useServices();
  const purchase = useAction(() =>
    billing.purchase(robot.id).then(() => queryClient.invalidateQueries()),
  );
  const { cloudEnabled, entitlementExpiresAt } = robot;
  return (
    <Card gap="sm">
      <Column>
        <Text variant="subheading">{robot.name}</Text>
        <Text variant="mono" tone="neutral">
          {joinDetails(robot.siteCode, robot.serial)}
        </Text>
      </Column>
      <ValueRow
        label="Status"
        value={cloudEnabled ? 'Active' : 'Subscription needed'}
        tone={cloudEnabled ? 'success' : 'warning'}
      />
      {entitlementExpiresAt !== null && (
        <ValueRow
          label={cloudEnabled ? 'Expires' : 'Expired'}
          value={formatDate(entitlementExpiresAt, robot.timeZone)}
        />
      )}
      {product && !cloudEnabled && (
        <ActionButton label={`Subscribe for ${product.price}`} action={purchase} />
      )}
    </Card>
  );
}

function StoreSection({ product }: { product: Product | undefined }): ReactNode {
  const { billing, queryClient } = useServices();
  const restoration = useAction(() =>
    billing.restore().then(() => queryClient.invalidateQueries()),
  );
  if (!product)
    return (
      <Banner
        tone="accent"
        icon={InfoIcon}
        title="Your administrator activates subscriptions"
        message="Send them the robot’s serial number."
      />
    );
  return (
    <>
      <Banner
        tone="accent"
        icon={CloudIcon}
        title={product.title}
        message={`Remote status, alerts and theft tracking for ${product.price} per robot.`}
      />
      {restoration.status === 'succeeded' && (
        <Banner tone="success" icon={CircleCheckIcon} title="Your purchases are up to date" />
      )}
      <ActionButton
        label="Restore purchases"
        variant="secondary"
        icon={RefreshCwIcon}
        action={restoration}
      />
    </>
  );
}

export function PurchasesScreen(): ReactNode {
  const { billing } = useServices();
  const fleet = useFleet();
  const products = useQuery({ queryKey: ['products'], queryFn: billing.getProducts, retry: false });
  const product = products.data?.at(0);
  return (
    <Screen title="Purchases">
      <QueryList
        query={fleet}
        visibleItems={fleet.data?.filter(canEditRobot)}
        getKey={({ id }) => id}
        renderItem={(robot) => <SubscriptionCard robot={robot} product={product} />}
        header={
          <>
            {products.isSuccess && <StoreSection product={product} />}
            {products.isError && (
              <Banner
                tone="warning"
                title="Buying is unavailable"
                message={getErrorMessage(products.error)}
                onPress={() => void products.refetch()}
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={CreditCardIcon}
            title="You own no robots"
            message="A subscription belongs to a robot, and its owner manages it."
          />
        }
      />
    </Screen>
  );
}
