// uuid needs this polyfill before its first import.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {nativeServices} from './src/platform/native';

AppRegistry.registerComponent(appName, () => () => (
  <App services={nativeServices} />
));
