import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

/** Asks if it still can. A phone with no camera counts as allowed, and the picker then says what is wrong. */
export const isCameraAllowed = async () => {
  const result = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  return result !== RESULTS.DENIED && result !== RESULTS.BLOCKED;
};

export const openAppSettings = () => openSettings('application');
export const openNotificationSettings = () => openSettings('notifications');
