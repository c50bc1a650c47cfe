// Merges three or more pedestrians who stand close together into one box.
// Groups chain: A near B and B near C is one group.
import type { Detection } from '../types';
import { getEdgeGap, getEnclosingBox } from './boxGeometry';
import { getHigherLevel } from './proximityLevel';
import { isAtMost } from './tolerance';

const MIN_GROUP_SIZE = 3;
const MAX_MEMBER_GAP = 0.05;

/** The connected components of `persons` under the gap limit. */
function findClusters(persons: readonly Detection[]): Detection[][] {
  const clusters: Detection[][] = [];
  let unvisited = persons;
  while (unvisited.length > 0) {
    const cluster = [unvisited[0]];
    unvisited = unvisited.slice(1);
    // Breadth-first search: `cluster` is also the queue.
    for (const member of cluster) {
      const distant: Detection[] = [];
      for (const person of unvisited) {
        const gap = getEdgeGap(member.box, person.box);
        (isAtMost(gap, MAX_MEMBER_GAP) ? cluster : distant).push(person);
      }
      unvisited = distant;
    }
    clusters.push(cluster);
  }
  return clusters;
}

/** The group keeps its oldest member's id, so its identity is stable. */
function mergeMembers(a: Detection, b: Detection): Detection {
  return {
    trackId: Math.min(a.trackId, b.trackId),
    cls: 'person',
    box: getEnclosingBox(a.box, b.box),
    score: Math.max(a.score, b.score),
    level: getHigherLevel(a.level, b.level),
    groupSize: a.groupSize + b.groupSize,
  };
}

export function groupPedestrians(
  detections: readonly Detection[]
): Detection[] {
  const vehicles = detections.filter(({ cls }) => cls !== 'person');
  const persons = detections.filter(({ cls }) => cls === 'person');
  const personsAndGroups = findClusters(persons).flatMap(cluster =>
    cluster.length >= MIN_GROUP_SIZE ? [cluster.reduce(mergeMembers)] : cluster
  );
  return [...vehicles, ...personsAndGroups];
}
