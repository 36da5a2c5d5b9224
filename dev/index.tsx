import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { browserAdapters } from './browser/browserAdapters';
import { PhoneFrame } from './browser/PhoneFrame';

registerRootComponent(() => (
  <PhoneFrame>
    <AppRoot adapters={browserAdapters} />
  </PhoneFrame>
));
