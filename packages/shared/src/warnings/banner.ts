// Every state of the Live Drive banner, in one table ordered by priority.
import type { WarningLevel } from '../types';

export type BannerId =
  | 'red'
  | 'paused'
  | 'cameraError'
  | 'inferenceHung'
  | 'framesStopped'
  | 'starting'
  | 'viewUnclear'
  | 'yellowSlow'
  | 'yellow'
  | 'slow'
  | 'green';

export interface Banner {
  id: BannerId;
  tone: WarningLevel | 'neutral';
  title: string;
  detail: string | null;
}

/** The state of the stream of inferences. */
export type PipelineState =
  'starting' | 'running' | 'slow' | 'stalled' | 'paused';

export interface BannerConditions {
  level: WarningLevel;
  pipelineState: PipelineState;
  isInferencePending: boolean;
  hasCameraError: boolean;
  isViewUnclear: boolean;
}

interface BannerRule {
  isActive(conditions: BannerConditions): boolean;
  banner: Banner;
}

/** The first active rule wins. */
const BANNER_RULES: readonly BannerRule[] = [
  {
    isActive: ({ level }) => level === 'red',
    banner: { id: 'red', tone: 'red', title: 'Too close', detail: null },
  },
  {
    isActive: ({ pipelineState }) => pipelineState === 'paused',
    banner: {
      id: 'paused',
      tone: 'neutral',
      title: 'Paused',
      detail: 'No warnings while the app is in the background',
    },
  },
  {
    isActive: ({ hasCameraError }) => hasCameraError,
    banner: {
      id: 'cameraError',
      tone: 'neutral',
      title: 'Camera unavailable',
      detail: 'No warnings until the camera is back',
    },
  },
  {
    isActive: ({ pipelineState, isInferencePending }) =>
      pipelineState === 'stalled' && isInferencePending,
    banner: {
      id: 'inferenceHung',
      tone: 'neutral',
      title: 'Detection stopped',
      detail: 'No warnings until it responds again',
    },
  },
  {
    isActive: ({ pipelineState }) => pipelineState === 'stalled',
    banner: {
      id: 'framesStopped',
      tone: 'neutral',
      title: 'No camera picture',
      detail: 'No warnings until the picture is back',
    },
  },
  {
    isActive: ({ pipelineState }) => pipelineState === 'starting',
    banner: {
      id: 'starting',
      tone: 'neutral',
      title: 'Starting',
      detail: 'No warnings yet',
    },
  },
  {
    isActive: ({ isViewUnclear }) => isViewUnclear,
    banner: {
      id: 'viewUnclear',
      tone: 'neutral',
      title: 'Camera view unclear',
      detail: 'Road users may be missed',
    },
  },
  {
    isActive: ({ level, pipelineState }) =>
      level === 'yellow' && pipelineState === 'slow',
    banner: {
      id: 'yellowSlow',
      tone: 'yellow',
      title: 'Caution',
      detail: 'Detection is slow',
    },
  },
  {
    isActive: ({ level }) => level === 'yellow',
    banner: { id: 'yellow', tone: 'yellow', title: 'Caution', detail: null },
  },
  {
    isActive: ({ pipelineState }) => pipelineState === 'slow',
    banner: {
      id: 'slow',
      tone: 'neutral',
      title: 'Detection is slow',
      detail: 'Warnings come late. The phone may be hot',
    },
  },
];

/** Says only what the app is doing: it cannot know that the road is clear. */
const DEFAULT_BANNER: Banner = {
  id: 'green',
  tone: 'green',
  title: 'Watching',
  detail: null,
};

/** Returns a constant object, so callers can compare banners by reference. */
export function selectBanner(conditions: BannerConditions): Banner {
  const activeRule = BANNER_RULES.find(rule => rule.isActive(conditions));
  return activeRule?.banner ?? DEFAULT_BANNER;
}
