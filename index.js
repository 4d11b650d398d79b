import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

// Android can start a new activity, with another file to open, in a running JavaScript context.
function Root() {
  const [services] = useState(createNativeServices);
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
