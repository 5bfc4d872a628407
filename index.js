import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {registerBackgroundWork} from './src/tasks/backgroundWork';

registerBackgroundWork();
AppRegistry.registerComponent(appName, () => App);
