// The two outputs of a replay: a readable summary, and streamed JSON.
import { once } from 'node:events';
import type { Writable } from 'node:stream';
import {
  formatDistance,
  formatDuration,
  formatRange,
  formatSpeed,
  formatTimer,
} from '@gapwise/shared/session/format';
import type { WarningEvent } from '@gapwise/shared/session/sessionSchema';
import type { ReplayFrame, ReplayResult } from './replayDrive';

const MAX_LISTED_EVENTS = 20;
const LABEL_WIDTH = 12;

export interface Reporter {
  addFrame(frame: ReplayFrame): void | Promise<void>;
  finish(result: ReplayResult): void;
}

/** Writes each frame as it arrives, so no list of frames is held in memory. */
export function createJsonReporter(output: Writable): Reporter {
  const opening = '{"frames":[';
  let hasFrames = false;
  return {
    async addFrame(frame) {
      const text = (hasFrames ? ',' : opening) + JSON.stringify(frame);
      hasFrames = true;
      if (!output.write(text)) await once(output, 'drain');
    },
    finish({ alerts, session }) {
      if (!hasFrames) output.write(opening);
      output.write(
        `],"alerts":${JSON.stringify(alerts)},"session":${JSON.stringify(session)}}\n`
      );
    },
  };
}

function formatEvent(event: WarningEvent): string {
  const details = [
    event.cls,
    event.position,
    event.rangeM === null ? null : formatRange(event.rangeM, 'kmh'),
    event.speedKmh === null ? null : `at ${formatSpeed(event.speedKmh, 'kmh')}`,
  ];
  return `${formatTimer(event.t / 1000)}  ${details.filter(Boolean).join(', ')}`;
}

function formatSummary(
  { alerts, session }: ReplayResult,
  frameCount: number
): string {
  const redEvents = session.events
    .filter(({ level }) => level === 'red')
    .slice(0, MAX_LISTED_EVENTS)
    .map(formatEvent);
  if (session.redCount > redEvents.length) {
    redEvents.push(`and ${session.redCount - redEvents.length} more`);
  }
  const rows = {
    Duration: [formatDuration(session.durationSec)],
    Watched: [formatDuration(session.watchedSec ?? 0)],
    Inferences: [frameCount],
    Distance: [formatDistance(session.distanceKm, 'kmh')],
    Speed: [
      `maximum ${formatSpeed(session.maxSpeedKmh, 'kmh')}, average ${formatSpeed(session.avgSpeedKmh, 'kmh')}`,
    ],
    Following: [
      `${session.followingSec} s, with ${session.gapUnderTwoSec} s under two seconds and ${session.gapUnderOneSec} s under one`,
    ],
    Style: [session.warningStyle],
    Events: [
      `${session.greenCount} green, ${session.yellowCount} yellow, ${session.redCount} red`,
    ],
    Alerts: [alerts.length],
    Reds: redEvents,
    Tips: session.tips,
  };
  return Object.entries(rows)
    .flatMap(([label, values]) =>
      values.map(
        (value, index) =>
          `${(index === 0 ? label : '').padEnd(LABEL_WIDTH)}${value}\n`
      )
    )
    .join('');
}

export function createSummaryReporter(output: Writable): Reporter {
  let frameCount = 0;
  return {
    addFrame() {
      frameCount++;
    },
    finish(result) {
      output.write(formatSummary(result, frameCount));
    },
  };
}
