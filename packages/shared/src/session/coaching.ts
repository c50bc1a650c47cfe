// The coaching tips: when each applies, and the evidence shown under it.
import { formatCount, formatDuration, formatPercent } from './format';
import {
  countPersonReds,
  getRatePerTenMinutes,
  getWatchedSec,
  TEN_MINUTES_SEC,
} from './sessionMetrics';
import type { Session } from './sessionSchema';

type Drive = Omit<Session, 'tips'>;

interface TipRule {
  /** Stored in sessions, and the key by which evidence is looked up. */
  text: string;
  isApplicable(drive: Drive): boolean;
  describeEvidence(drive: Drive): string;
}

const MAX_TIP_COUNT = 3;
const MAX_REDS_PER_TEN_MINUTES = 3;
const MAX_PERSON_RED_FRACTION = 0.4;
const MAX_SHORT_GAP_FRACTION = 0.25;
const MIN_COACHED_FOLLOWING_SEC = 15;

function hasShortGaps({ gapUnderTwoSec, followingSec }: Drive): boolean {
  return gapUnderTwoSec > followingSec * MAX_SHORT_GAP_FRACTION;
}

function describeWatchedTime(drive: Drive): string {
  return `${formatDuration(getWatchedSec(drive))} of watched driving`;
}

function describeRedRate({
  redCount,
  durationSec,
  redBreakdown,
}: Drive): string {
  const total = `${formatCount(redCount, 'red warning')} in ${formatDuration(durationSec)}`;
  return redBreakdown
    ? `${total}, with ${redBreakdown.inPath || 'none'} in your path while moving.`
    : `${total}.`;
}

function describeShortGaps(drive: Drive): string {
  const percent = formatPercent(drive.gapUnderTwoSec / drive.followingSec);
  const underTwo = `The gap was under two seconds for ${percent} of ${formatDuration(drive.followingSec)} spent following`;
  return drive.gapUnderOneSec >= 1
    ? `${underTwo}, and under one second for ${formatDuration(drive.gapUnderOneSec)}.`
    : `${underTwo}.`;
}

/** In order of priority. */
const PRIMARY_RULES: TipRule[] = [
  {
    text: 'Increase following distance.',
    isApplicable: ({ redCount, durationSec }) =>
      getRatePerTenMinutes(redCount, durationSec) > MAX_REDS_PER_TEN_MINUTES,
    describeEvidence: describeRedRate,
  },
  {
    text: 'Scan for pedestrians earlier.',
    isApplicable: drive =>
      drive.redCount > 0 &&
      countPersonReds(drive) / drive.redCount > MAX_PERSON_RED_FRACTION,
    describeEvidence: drive =>
      `${countPersonReds(drive)} of ${formatCount(drive.redCount, 'red warning')} involved a pedestrian.`,
  },
  {
    text: 'Good spacing throughout.',
    isApplicable: drive =>
      drive.redCount === 0 &&
      getWatchedSec(drive) > TEN_MINUTES_SEC &&
      !hasShortGaps(drive),
    describeEvidence: drive =>
      `No red warnings in ${describeWatchedTime(drive)}.`,
  },
  {
    text: 'Leave two seconds to the vehicle ahead.',
    isApplicable: drive =>
      drive.followingSec >= MIN_COACHED_FOLLOWING_SEC && hasShortGaps(drive),
    describeEvidence: describeShortGaps,
  },
  {
    text: 'Brake earlier and more gently.',
    isApplicable: ({ hardStopCount }) => hardStopCount > 0,
    describeEvidence: ({ hardStopCount, durationSec }) =>
      `${formatCount(hardStopCount, 'hard stop')} in ${formatDuration(durationSec)}.`,
  },
];

/** The first that applies is used when no primary rule does. */
const FALLBACK_RULES: TipRule[] = [
  {
    text: 'Check that the camera can see the road before you set off.',
    isApplicable: drive => getWatchedSec(drive) <= drive.durationSec / 2,
    describeEvidence: drive =>
      `The road was watched for ${formatDuration(getWatchedSec(drive))} of ${formatDuration(drive.durationSec)}.`,
  },
  {
    text: 'Talk through what led up to each red warning.',
    isApplicable: ({ redCount }) => redCount > 0,
    describeEvidence: describeRedRate,
  },
  {
    text: 'Use each yellow as a cue to ease off and check the mirrors.',
    isApplicable: ({ yellowCount }) => yellowCount > 0,
    describeEvidence: drive =>
      `${formatCount(drive.yellowCount, 'yellow warning')} and no reds in ${describeWatchedTime(drive)}.`,
  },
  {
    text: 'Next time, name each hazard aloud as soon as you see it.',
    isApplicable: () => true,
    describeEvidence: drive =>
      `No yellow or red warnings in ${describeWatchedTime(drive)}.`,
  },
];

/** Returns one to three tips. */
export function selectTips(drive: Drive): string[] {
  const selectTexts = (rules: TipRule[], maxCount: number) =>
    rules
      .filter(rule => rule.isApplicable(drive))
      .slice(0, maxCount)
      .map(rule => rule.text);
  const tips = selectTexts(PRIMARY_RULES, MAX_TIP_COUNT);
  return tips.length > 0 ? tips : selectTexts(FALLBACK_RULES, 1);
}

/** Returns null for a stored tip that no current rule gives this session. */
export function describeTipEvidence(
  tip: string,
  session: Session
): string | null {
  const rule = [...PRIMARY_RULES, ...FALLBACK_RULES].find(
    ({ text }) => text === tip
  );
  return rule?.isApplicable(session) ? rule.describeEvidence(session) : null;
}
