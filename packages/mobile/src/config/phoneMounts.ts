// The ways to mount the phone, and the orientation lock that each needs.
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PhoneMount } from '@gapwise/shared/session/settingsSchema';
import type { Orientation } from '@gapwise/shared/types';

export type OrientationLock = NativeStackNavigationOptions['orientation'];

export const MOUNT_OPTIONS: Record<PhoneMount, { title: string }> = {
  auto: { title: 'Follow the screen' },
  upright: { title: 'Upright' },
  'top-left': { title: 'Sideways, top to the left' },
  'top-right': { title: 'Sideways, top to the right' },
};

/** A landscape lock is named after the side that the phone's bottom edge is on. */
export const FIXED_MOUNTS: Partial<
  Record<PhoneMount, { orientation: Orientation; lock: OrientationLock }>
> = {
  upright: { orientation: 'portrait', lock: 'portrait_up' },
  'top-left': { orientation: 'landscape', lock: 'landscape_right' },
  'top-right': { orientation: 'landscape', lock: 'landscape_left' },
};

export const ORIENTATION_LOCKS: Record<Orientation, OrientationLock> = {
  portrait: 'portrait_up',
  landscape: 'landscape',
};
