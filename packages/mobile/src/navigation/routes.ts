// The stack's routes and their parameters.
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Session } from '@gapwise/shared/session/sessionSchema';
import type { Orientation } from '@gapwise/shared/types';
import type { DriveEndReason } from '../helpers/driveController';
import type { LocationPermission } from '../services/types';

export type SummaryOrigin = DriveEndReason | 'recovery';

export type RouteParams = {
  SafetyNotice: undefined;
  Home: undefined;
  Scan: { startsDrive: boolean };
  LiveDrive: {
    orientation: Orientation;
    /** Null when it has not been requested, because the camera was refused. */
    locationPermission: LocationPermission | null;
  };
  Summary: { session: Session; origin: SummaryOrigin };
  Statistics: undefined;
  SessionDetail: { sessionId: string };
  Settings: undefined;
  About: undefined;
};

export type Navigation = NativeStackNavigationProp<RouteParams>;
export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;
