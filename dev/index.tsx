import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../src/components/AppRoot';
import { browserServices } from './browserServices';

registerRootComponent(() => <AppRoot services={browserServices} />);
