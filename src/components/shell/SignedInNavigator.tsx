import { QueryClientProvider } from '@tanstack/react-query';
import { router, Stack, useSegments } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { AlertTarget } from '@/adapters/platform';
import { SignedInContext, useAppServices } from '@/hooks/useServices';

function openAlert({ eventId, robotId }: AlertTarget, segments: string[]): void {
  if (eventId) {
    router.push(`/events/${eventId}`);
  } else if (robotId) {
    // From another robot's tabs, a push would only switch that robot's tab.
    if (segments.includes('(sections)')) router.dismissTo('/');
    router.push(`/robots/${robotId}/security`);
  }
}

export function SignedInNavigator(): ReactNode {
  const { auth, adapters } = useAppServices();
  const { signedIn } = useStore(auth.store);
  const segments = useSegments();
  const handleOpen = useEffectEvent((target: AlertTarget) => openAlert(target, segments));
  useEffect(() => adapters.notifications.onOpen((target) => handleOpen(target)), [adapters]);

  if (!signedIn) return null;
  return (
    <SignedInContext value={signedIn}>
      <QueryClientProvider client={signedIn.services.queryClient}>
        <Stack screenOptions={{ headerShown: false }} />
      </QueryClientProvider>
    </SignedInContext>
  );
}
