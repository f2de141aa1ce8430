/** A good sector while it is being typed or dragged. */
import { normalizeDeg, signedAngle } from '../geo/angles';
import type { Sector } from '../library/records';
import { clamp } from '../util/numbers';
import { sectorFrom, shownEnd, widthOf } from '../wind/sectors';
import { readDegrees } from './fields';

export interface SectorDraft {
  from: string;
  to: string;
}

export const sectorDraft = (sector: Sector): SectorDraft => ({
  from: String(sector.fromDeg),
  to: String(shownEnd(sector)),
});

/** Null while either edge is unreadable. */
export function draftedSector(draft: SectorDraft): Sector | null {
  const [from, to] = [readDegrees(draft.from), readDegrees(draft.to)];
  return from.ok && to.ok ? sectorFrom(from.value, to.value) : null;
}

/** An edge stops at the other one. Passing it would turn a narrow sector into nearly every wind. */
export function dragEdge(sector: Sector, edge: keyof Sector, towardDeg: number): Sector {
  const outward = edge === 'toDeg' ? 1 : -1;
  const width = widthOf(sector);
  const growth = clamp(outward * signedAngle(sector[edge], towardDeg), -width, 359 - width);
  return { ...sector, [edge]: normalizeDeg(sector[edge] + outward * growth) };
}
