import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { PlusIcon, RouteIcon, SlidersHorizontalIcon } from '../ui/icons';
import { Row } from '../ui/Layout';

export function MapActions({ robotId }: { robotId: string }): ReactNode {
  return (
    <>
      <Row>
        <Button
          fill
          label="Add corridor"
          icon={RouteIcon}
          onPress={() => router.push(`/robots/${robotId}/corridor`)}
        />
        <Button
          fill
          label="Map parameters"
          icon={SlidersHorizontalIcon}
          onPress={() => router.push(`/robots/${robotId}/parameters`)}
        />
      </Row>
      <Button
        label="New mapping session"
        variant="primary"
        icon={PlusIcon}
        onPress={() => router.push(`/robots/${robotId}/mapping`)}
      />
    </>
  );
}
