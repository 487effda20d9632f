// First, because uuid needs a `crypto` that Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { deviceServices } from './src/services/device/deviceServices';

const Lastdrop = () => <App services={deviceServices} />;

AppRegistry.registerComponent(name, () => Lastdrop);
