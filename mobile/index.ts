import { createNativeAdapters } from '@/adapters/create-native-adapters';
import { createNativeUiAdapters } from '@/adapters/create-native-ui-adapters';
import { startApp } from '@/start-app';

startApp(createNativeAdapters(), createNativeUiAdapters());
