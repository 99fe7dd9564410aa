import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createStore } from './src/redux/createStore';
import { createNativeServices } from './src/services/createNativeServices';

// Created outside React: a notification action starts the app with nothing mounted.
const services = createNativeServices();
const store = createStore(services);

function Root() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
