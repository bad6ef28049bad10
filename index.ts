import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from './src/components/AppRoot';
import { deviceServices } from './src/store/services/deviceServices';

registerRootComponent(() => createElement(AppRoot, { services: deviceServices }));
