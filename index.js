import { registerRootComponent } from 'expo';

import App from './App';
import { createNativeAdapters } from './nativeAdapters';

const adapters = createNativeAdapters();

registerRootComponent(() => <App adapters={adapters} />);
