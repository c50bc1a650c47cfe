// Non-maximum suppression with box voting: neighbouring cells and both views
// report the same road user, and the mean of their boxes is steadier than any one.
import type { Box, RawDetection, RoadUserClass } from '../types';
import { getArea, getIntersectionArea } from '../warnings/boxGeometry';

const MIN_DUPLICATE_IOU = 0.42;
/** A vehicle box this far inside a stronger one is a part of that vehicle. */
const MIN_PART_SHARE = 0.7;
/**
 * A vehicle hides what is behind it, so a box around a stronger vehicle is
 * usually scenery. It is only weakened, as the inner box may be the false one.
 */
const MIN_ENCLOSED_SHARE = 0.8;
const ENCLOSING_WEIGHT = 0.75;

/** Detections of different families never suppress each other. */
export const CLASS_FAMILIES = {
  person: 'person',
  bicycle: 'twoWheeler',
  motorcycle: 'twoWheeler',
  car: 'vehicle',
  bus: 'vehicle',
  truck: 'vehicle',
} as const satisfies Record<RoadUserClass, string>;

interface Cluster {
  /** The strongest member, which later candidates are compared with. */
  best: RawDetection;
  left: number;
  right: number;
  meanBox: Box;
  totalWeight: number;
}

function addVote(cluster: Cluster, { score, box }: RawDetection): void {
  const { meanBox } = cluster;
  cluster.totalWeight += score * score;
  const share = (score * score) / cluster.totalWeight;
  meanBox.x += share * (box.x - meanBox.x);
  meanBox.y += share * (box.y - meanBox.y);
  meanBox.w += share * (box.w - meanBox.w);
  meanBox.h += share * (box.h - meanBox.h);
}

function addCandidate(clusters: Cluster[], candidate: RawDetection): void {
  const { box, score } = candidate;
  const family = CLASS_FAMILIES[candidate.cls];
  const area = getArea(box);
  const left = box.x;
  const right = left + box.w;
  let scoreWeight = 1;
  for (let index = 0; index < clusters.length; index++) {
    const cluster = clusters[index];
    if (cluster.left >= right || cluster.right <= left) continue;
    const { best } = cluster;
    if (CLASS_FAMILIES[best.cls] !== family) continue;

    const overlap = getIntersectionArea(best.box, box);
    if (overlap > MIN_DUPLICATE_IOU * (area + getArea(best.box) - overlap)) {
      addVote(cluster, candidate);
      return;
    }
    if (family !== 'vehicle') continue;
    if (overlap > MIN_PART_SHARE * area) return;
    if (overlap > MIN_ENCLOSED_SHARE * getArea(best.box)) {
      scoreWeight = ENCLOSING_WEIGHT;
    }
  }
  clusters.push({
    best: { ...candidate, score: score * scoreWeight },
    left,
    right,
    meanBox: { ...box },
    totalWeight: score * score,
  });
}

/** Returns one detection for each road user. */
export function mergeDuplicates(
  candidates: readonly RawDetection[]
): RawDetection[] {
  const clusters: Cluster[] = [];
  [...candidates]
    .sort((a, b) => b.score - a.score)
    .forEach(candidate => addCandidate(clusters, candidate));
  return clusters.map(({ best, meanBox }) => ({ ...best, box: meanBox }));
}
