import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '@/adapters/mapView';
import { EmptyState } from '../ui/EmptyState';
import { MapIcon } from '../ui/icons';

/** Replaces the map in a build without a Google Maps key, where the native view would crash. */
export function MissingKeyPanel({ insets }: MapViewProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, insets]}>
      <EmptyState
        icon={MapIcon}
        tone="neutral"
        title="The map is not set up"
        message="This build has no Google Maps key. Recording and alarms still work."
      />
    </View>
  );
}
