import type { ReactNode } from 'react';
import { useAdapters } from '@/hooks/useServices';
import { Banner } from '../ui/Banner';
import { NavigationIcon } from '../ui/icons';

export function LocationBanner(): ReactNode {
  const { openSystemSettings } = useAdapters();
  return (
    <Banner
      tone="neutral"
      icon={NavigationIcon}
      title="Your position is unavailable"
      message="Turn on location and allow it for Swathline."
      onPress={() => void openSystemSettings('app')}
    />
  );
}
