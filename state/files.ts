/** Stands to and from files. */
import { gpxText } from '@/core/files/gpx';
import { additionsOf, planImport, type Addition, type PlanContext } from '@/core/files/plan';
import { MAX_FILE_BYTES, TOO_LARGE } from '@/core/files/waypoints';
import type { Steps, Waypoint, WaypointFile } from '@/core/files/waypoints';
import { defaultRings } from '@/core/forms/standForm';
import { upsert } from '@/core/library/edits';
import { oldestFirst, type Access } from '@/core/tiers/access';
import { refuse, type Result } from '@/core/util/result';
import { newId } from '@/platform/device';
import { pickFile } from '@/platform/pickFile';
import { shareFile } from '@/platform/share';
import { accessToSpot, accessToStand } from './library';
import { useDisplay } from './settings';
import { getStored, useStored } from './stored';
import { yieldToUi } from './tasks';
import { useTier } from './tier';

const SLICE_MS = 25;

export function exportGpx(): Promise<void> {
  const { spots, stands } = getStored();
  return shareFile('stands.gpx', 'application/gpx+xml', gpxText(oldestFirst(spots), stands));
}

async function runInSlices<T>(steps: Steps<T>): Promise<T> {
  for (let pauseAt = 0; ;) {
    if (Date.now() >= pauseAt) {
      await yieldToUi();
      pauseAt = Date.now() + SLICE_MS;
    }
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Null when the picker is cancelled. */
export async function chooseWaypointFile(): Promise<Result<WaypointFile> | null> {
  try {
    const bytes = await pickFile(MAX_FILE_BYTES);
    if (bytes === 'cancelled') return null;
    if (bytes === 'tooLarge') return refuse(TOO_LARGE);
    const { readWaypoints } = await import('@/core/files/read');
    return await runInSlices(readWaypoints(bytes));
  } catch {
    return refuse('The file could not be opened. Save it on this device and try again.');
  }
}

export const usePlanContext = (): PlanContext => ({
  spots: useStored(({ spots }) => spots),
  stands: useStored(({ stands }) => stands),
  tier: useTier(),
  rings: defaultRings(useDisplay()),
});

function store(additions: readonly Addition[]) {
  const { spots, stands } = getStored();
  const newSpots = additions
    .map(({ spot }) => spot)
    .filter((spot) => !spots.some(({ id }) => id === spot.id));
  const newStands = additions.map(({ stand }) => stand);
  useStored.setState({
    spots: newSpots.length ? upsert(spots, [...new Set(newSpots)], Date.now()) : spots,
    stands: upsert(stands, newStands, Date.now()),
  });
}

/** Saves at once the stands that have their good winds. The others wait for them. */
export function startImport(ticked: readonly Waypoint[], context: PlanContext) {
  const additions = additionsOf(planImport(ticked, context, { now: Date.now(), newId }));
  const hasWinds = ({ stand }: Addition) => stand.goodSectors.length > 0;
  const saved = additions.filter(hasWinds);
  if (saved.length) store(saved);
  return { saved, waiting: additions.filter((each) => !hasWinds(each)) };
}

/** A new spot is saved with its first stand. The tier is asked again, as it may have ended. */
export function saveAddition(addition: Addition): Access {
  const { id } = addition.spot;
  const hasSpot = getStored().spots.some((spot) => spot.id === id);
  const access = hasSpot ? accessToStand(id) : accessToSpot();
  if (access === 'allowed') store([addition]);
  return access;
}
