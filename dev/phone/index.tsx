import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createNativeAdapters } from '@/adapters/native/nativeAdapters';
import { AppRoot } from '@/AppRoot';
import { MissingKeyPanel } from '@/components/map/MissingKeyPanel';
import { NoticeOverlay } from '../client/NoticeOverlay';
import { SERVER_URL, simulatorAdapters } from '../client/simulatorAdapters';

const STATUS_BAR_CLEARANCE = 56;

const adapters = { ...createNativeAdapters(SERVER_URL, MissingKeyPanel), ...simulatorAdapters };

registerRootComponent(() => (
  <>
    <AppRoot adapters={adapters} />
    <NoticeOverlay top={STATUS_BAR_CLEARANCE} />
  </>
));
