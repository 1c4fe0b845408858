// Must load before uuid, which calls crypto.getRandomValues.
import 'react-native-get-random-values';
import React from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/native';

// Android also evaluates this module without a UI to deliver notification
// events. It must register the background handler and must not access storage.
const services = createNativeServices();

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
