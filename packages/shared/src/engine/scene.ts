// Keeps the road users in view: their tracks, and where each is on the road.
import { createMountCalibration } from '../spacing/mountCalibration';
import type { EgoMotion } from '../spacing/path';
import {
  createProjection,
  toAngularBox,
  type Projection,
} from '../spacing/projection';
import { createSpacingEstimator } from '../spacing/spacingEstimator';
import type { CameraGeometry, Orientation, RawDetection } from '../types';
import { getViewOrientation } from '../vision/modelLayout';
import { createLevelSmoother } from '../warnings/levelSmoother';
import { getProximityLevel } from '../warnings/proximityLevel';
import type { RoadUser } from '../warnings/roadUser';
import type { Track } from '../warnings/track';
import { getVisibleBox } from '../warnings/trackConfidence';
import { createTracker } from '../warnings/tracker';

export interface Scene {
  update(
    t: number,
    detections: readonly RawDetection[],
    camera: CameraGeometry,
    ego: EgoMotion
  ): RoadUser[];
  /** Forgets the road users, after time in which they were not watched. */
  clear(): void;
}

export function createScene(scoreThreshold: number): Scene {
  const tracker = createTracker(scoreThreshold);
  const roadUsers = new WeakMap<Track, RoadUser>();
  let mount = createMountCalibration();
  let orientation: Orientation | null = null;

  function addRoadUser(
    t: number,
    track: Track,
    projection: Projection,
    ego: EgoMotion
  ): RoadUser {
    const spacingEstimator = createSpacingEstimator(track.cls, mount);
    const roadUser: RoadUser = {
      track,
      spacingEstimator,
      levelSmoother: createLevelSmoother(),
      visibleBox: getVisibleBox(track, t),
      spacing: spacingEstimator.update(
        t,
        track.cls,
        toAngularBox(track.box, projection),
        ego
      ),
      level: 'green',
      isGreenCountPending: getProximityLevel(track.cls, track.box) === 'green',
    };
    roadUsers.set(track, roadUser);
    return roadUser;
  }

  return {
    update(t, detections, camera, ego) {
      if (orientation !== getViewOrientation(camera.aspect)) {
        // The phone was turned, so nothing learnt about the picture still holds.
        orientation = getViewOrientation(camera.aspect);
        mount = createMountCalibration();
        tracker.reset();
      }
      const projection = createProjection(camera);
      return tracker.update(t, detections).map(track => {
        const roadUser = roadUsers.get(track);
        if (!roadUser) return addRoadUser(t, track, projection, ego);
        roadUser.visibleBox = getVisibleBox(track, t);
        if (track.isDetected) {
          const box = toAngularBox(track.box, projection);
          roadUser.spacing = roadUser.spacingEstimator.update(
            t,
            track.cls,
            box,
            ego
          );
        }
        return roadUser;
      });
    },
    clear: tracker.reset,
  };
}
