import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { readBuildConfig } from './src/infrastructure/buildConfig';
import { createDeviceServices } from './src/infrastructure/createDeviceServices';

const services = createDeviceServices(readBuildConfig());

registerRootComponent(() => createElement(App, { services }));
