// Must load before uuid, which calls crypto.getRandomValues.
import 'react-native-get-random-values';
import React from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/native';
import {createAppStore} from './src/store/createAppStore';

// Android also evaluates this module without a UI to deliver notification
// events. It must register the background handler and must not access storage.
const services = createNativeServices();

// Android remounts App when it recreates the activity. Unsaved changes and a
// running write must survive that.
const store = createAppStore(services);

const Root = () => <App services={services} store={store} />;

AppRegistry.registerComponent(appName, () => Root);
