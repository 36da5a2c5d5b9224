import type { Robot } from '@swathline/domain/schemas/robots';
import { useLocalSearchParams } from 'expo-router';
import { createContext, type ReactNode, use } from 'react';
import { useRobotQuery } from '@/hooks/useRobotQuery';
import { joinDetails } from '@/lib/format/labels';
import { canEditRobot } from '@/lib/robotConnection';
import { ConnectionBadge } from '../status/ConnectionBadge';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { LockIcon } from '../ui/icons';
import { QueryFallback } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';

const RobotContext = createContext<Robot | null>(null);

export function useRouteRobot(): Robot {
  const robot = use(RobotContext);
  if (!robot) throw new Error('useRouteRobot was called outside RobotRoute');
  return robot;
}

interface RobotRouteProps {
  /** Defaults to the robot's name. */
  title?: string;
  isOwnerOnly?: boolean;
  children: ReactNode;
}

/** Loads the robot of the `robotId` route parameter, and shows its header above `children`. */
export function RobotRoute({ title, isOwnerOnly, children }: RobotRouteProps): ReactNode {
  const { robotId } = useLocalSearchParams<{ robotId: string }>();
  const query = useRobotQuery(robotId);
  const robot = query.data;
  if (!robot)
    return (
      <Screen title={title ?? 'Robot'}>
        <QueryFallback query={query} />
      </Screen>
    );

  return (
    <Screen
      title={title ?? robot.name}
      subtitle={joinDetails(robot.siteCode, title ? robot.name : robot.serial)}
      accessory={
        robot.removedAt ? (
          <Badge label="Removed" tone="neutral" />
        ) : (
          <ConnectionBadge robot={robot} />
        )
      }
    >
      {isOwnerOnly && !canEditRobot(robot) ? (
        <EmptyState
          icon={LockIcon}
          tone="neutral"
          title="For the robot's owner"
          message="Only its current owner can change this."
        />
      ) : (
        <RobotContext value={robot}>{children}</RobotContext>
      )}
    </Screen>
  );
}
