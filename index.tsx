import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createNativeAdapters } from '@/adapters/native/nativeAdapters';
import { AppRoot } from '@/AppRoot';
import { MissingKeyPanel } from '@/components/map/MissingKeyPanel';

const adapters = createNativeAdapters(process.env.EXPO_PUBLIC_SERVER_URL ?? '', MissingKeyPanel);

void preventAutoHideAsync();
registerRootComponent(() => <AppRoot adapters={adapters} />);
