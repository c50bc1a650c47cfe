// The preview is live, but a box describes an older frame. This moves each box
// sideways to where its road user will be while the box is on screen.
import type { Detection } from '../types';
import { clipToFrame } from '../warnings/boxGeometry';
import type { RoadUser } from '../warnings/roadUser';

/** Further ahead, the noise in a track's velocity outweighs the gain. */
const MAX_COMPENSATED_DELAY_MS = 250;

/** A group moves with the member whose id it carries. */
export function compensateDelay(
  detections: Detection[],
  roadUsers: readonly RoadUser[],
  delayMs: number
): Detection[] {
  const compensatedMs = Math.min(delayMs, MAX_COMPENSATED_DELAY_MS);
  const velocities = new Map(
    roadUsers.map(({ track }) => [track.id, track.velocityX])
  );
  return detections.map(detection => {
    const { box, trackId } = detection;
    const offsetX = velocities.get(trackId)! * compensatedMs;
    if (offsetX === 0) return detection;
    return {
      ...detection,
      box: clipToFrame({ ...box, x: box.x + offsetX }) ?? box,
    };
  });
}
