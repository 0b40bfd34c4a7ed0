import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { readBuildConfig } from './src/infrastructure/buildConfig';
import { createDeviceServices } from './src/infrastructure/createDeviceServices';

// `App` hides the splash screen once the stored data and the fonts have loaded.
void preventAutoHideAsync();

const services = createDeviceServices(readBuildConfig());

registerRootComponent(() => createElement(App, { services }));
