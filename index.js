import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createAppRoot } from './src/createAppRoot';
import { createAppServices } from './src/native/app/createAppServices';

const AppRoot = createAppRoot(createAppServices());

AppRegistry.registerComponent(appName, () => AppRoot);
