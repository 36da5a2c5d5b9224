import type { Robot } from '@swathline/domain/schemas/robots';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { canEditRobot, needsSubscription } from '@/lib/robotConnection';
import { Banner } from '../ui/Banner';
import { BellOffIcon, CloudOffIcon, CreditCardIcon } from '../ui/icons';
import { BluetoothBreachBanner } from './BluetoothBreachBanner';

export function UnreachableBanner(): ReactNode {
  const isServerReachable = useStore(
    useServices().fleetSync.store,
    (state) => state.isServerReachable,
  );
  if (isServerReachable) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOffIcon}
      title="Monitoring is unreachable"
      message="You see saved data. Alerts arrive when the connection returns."
    />
  );
}

export function NotificationBanner(): ReactNode {
  const { alertReceiver, adapters } = useServices();
  const { isPermissionDenied } = useStore(alertReceiver.store);
  if (!isPermissionDenied) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOffIcon}
      title="Turn on notifications"
      message="Until you do, alarms appear only in Events and by e-mail."
      onPress={() => void adapters.openSystemSettings('app')}
    />
  );
}

export function SubscriptionBanner({ robot }: { robot: Robot }): ReactNode {
  if (!needsSubscription(robot) || robot.removedAt) return null;
  return (
    <Banner
      tone="warning"
      icon={CreditCardIcon}
      title="Subscription needed"
      message="Bluetooth works. Cloud status, alerts and new history are off."
      onPress={canEditRobot(robot) ? () => router.push('/settings/purchases') : undefined}
    />
  );
}

/** Every reason why this robot's monitoring needs attention. */
export function RobotBanners({ robot }: { robot: Robot }): ReactNode {
  return (
    <>
      <BluetoothBreachBanner robotId={robot.id} />
      <UnreachableBanner />
      <SubscriptionBanner robot={robot} />
    </>
  );
}
