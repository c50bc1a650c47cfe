// The location permission, which each platform reports in its own way.
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationPermission } from './types';

Geolocation.setRNConfiguration({
  // Android would show its dialog again for each watch. iOS shows it only when
  // an "Allow Once" grant has expired.
  skipPermissionRequests: Platform.OS === 'android',
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

async function getAndroidPermission(): Promise<LocationPermission> {
  if (await PermissionsAndroid.check(FINE_LOCATION)) return 'granted';
  if (await PermissionsAndroid.check(COARSE_LOCATION)) return 'approximate';
  return 'denied';
}

// On iOS the library answers a process's first request, and a later one only
// when the authorisation changes. A pending request is thus a change listener.
function observeIosPermission(
  onChange: (permission: LocationPermission) => void
) {
  const handleChange = (permission: LocationPermission) => {
    onChange(permission);
    observeIosPermission(onChange);
  };
  Geolocation.requestAuthorization(
    () => handleChange('granted'),
    () => handleChange('denied')
  );
}

let iosPermission: Promise<LocationPermission> | undefined;

function getIosPermission(): Promise<LocationPermission> {
  iosPermission ??= new Promise(resolve =>
    observeIosPermission(permission => {
      resolve(permission);
      iosPermission = Promise.resolve(permission);
    })
  );
  return iosPermission;
}

/**
 * On iOS the first call shows the dialog if the user has not decided yet, and
 * an approximate grant reads as 'granted': only its fixes reveal it.
 */
export function getLocationPermission(): Promise<LocationPermission> {
  return Platform.OS === 'ios' ? getIosPermission() : getAndroidPermission();
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  // The library's own request reports an approximate grant as a success.
  if (Platform.OS === 'android') {
    await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);
  }
  return getLocationPermission();
}
