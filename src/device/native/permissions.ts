import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Linking, PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {VisionCamera} from 'react-native-vision-camera';

import type {PermissionName, Permissions} from 'src/device/permissions';
import type {KeyValueStorage} from 'src/device/storage';

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PermissionsAndroid.PERMISSIONS;

/** Both functions resolve to whether the permission is granted. */
interface SystemPermission {
  check(wasRequested: boolean): Promise<boolean>;
  request(): Promise<boolean>;
}

const androidLocation: SystemPermission = {
  // An approximate position is too coarse for a geofence, so it counts as denied.
  check: () => PermissionsAndroid.check(ACCESS_FINE_LOCATION),
  async request() {
    // Android 12 ignores a request for the precise position alone.
    const results = await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
    return results[ACCESS_FINE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
  },
};

const iosLocation: SystemPermission = {
  // The library cannot read the status, but a repeated request returns it without a prompt.
  check: async wasRequested => wasRequested && iosLocation.request(),
  request: async () => (await Geolocation.requestAuthorization('whenInUse')) === 'granted',
};

const SYSTEM_PERMISSIONS: Record<PermissionName, SystemPermission> = {
  location: Platform.OS === 'ios' ? iosLocation : androidLocation,
  camera: {
    check: async () => VisionCamera.cameraPermissionStatus === 'authorized',
    request: () => VisionCamera.requestCameraPermission(),
  },
  notifications: {
    check: async () =>
      (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    request: async () =>
      (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
  },
};

/** Android does not tell "never asked" from "denied", so `answers` keeps each prompt's last answer. */
export function createPermissions(answers: KeyValueStorage): Permissions {
  return {
    async getStatus(name) {
      const lastAnswer = answers.getString(name);
      if (await SYSTEM_PERMISSIONS[name].check(lastAnswer !== undefined)) {
        return 'granted';
      }
      // After a one-time grant has expired, the system prompts again.
      return lastAnswer === 'denied' ? 'denied' : 'undetermined';
    },
    async request(name) {
      const answer = (await SYSTEM_PERMISSIONS[name].request()) ? 'granted' : 'denied';
      answers.set(name, answer);
      return answer;
    },
    openSettings: () => Linking.openSettings(),
  };
}
