import {Platform} from 'react-native';
import {getVersion} from 'react-native-device-info';

export const appInfo = () =>
  ({
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
  }) as const;
