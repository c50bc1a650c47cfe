// The families of road user classes that the rules treat alike.
import type { RoadUserClass } from '../types';

export function isVulnerable(cls: RoadUserClass): boolean {
  return cls === 'person' || cls === 'bicycle';
}

export function isTwoWheeler(cls: RoadUserClass): boolean {
  return cls === 'bicycle' || cls === 'motorcycle';
}

export function isFourWheeler(cls: RoadUserClass): boolean {
  return cls === 'car' || cls === 'bus' || cls === 'truck';
}

/** Whether the model may report one road user as either class. */
export function canBeConfused(a: RoadUserClass, b: RoadUserClass): boolean {
  return isFourWheeler(a) === isFourWheeler(b);
}
