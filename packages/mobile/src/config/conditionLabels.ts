// The names that users see for the condition tags.
import type { ConditionTag } from '@gapwise/shared/session/sessionSchema';

export const CONDITION_LABELS: Record<ConditionTag, string> = {
  town: 'Town',
  motorway: 'Motorway',
  rural: 'Country roads',
  rain: 'Rain',
  traffic: 'Heavy traffic',
  parking: 'Parking',
};
