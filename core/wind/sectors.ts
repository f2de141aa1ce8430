/** A stand's good winds as arcs of whole degrees, and where a wind lies against them. */
import { memoizeWeak } from '../util/collections';
import { compassPoint, downwind, wholeDegree, normalizeDeg } from '../geo/angles';
import type { Sector } from '../library/records';

const EVERY_WIND: Sector = { fromDeg: 0, toDeg: 359 };

/** Degrees from the first edge to the second: 0 for one bearing, 359 for every wind. */
export const widthOf = ({ fromDeg, toDeg }: Sector) => normalizeDeg(toDeg - fromDeg);

export const isEveryWind = (sector: Sector) => widthOf(sector) === 359;

const contains = (sector: Sector, deg: number) =>
  normalizeDeg(deg - sector.fromDeg) <= widthOf(sector);

/** From degrees as typed, where 360 is north and 0–360 is every wind. */
export const sectorFrom = (fromDeg: number, toDeg: number): Sector =>
  toDeg - fromDeg === 360
    ? EVERY_WIND
    : { fromDeg: normalizeDeg(fromDeg), toDeg: normalizeDeg(toDeg) };

/** The second edge as it is shown: a sector that ends at north ends at 360. */
export function shownEnd(sector: Sector): number {
  const { fromDeg, toDeg } = sector;
  return (toDeg === 0 && fromDeg > 1) || (fromDeg === 0 && isEveryWind(sector)) ? 360 : toDeg;
}

export const sectorText = (sector: Sector) =>
  widthOf(sector) === 0 ? `${sector.fromDeg}°` : `${sector.fromDeg}–${shownEnd(sector)}°`;

/** Joins sectors that touch or overlap, since there is no edge between those. */
export const mergeSectors = memoizeWeak((sectors: readonly Sector[]): Sector[] => {
  const covered = (deg: number) => sectors.find((sector) => contains(sector, deg));
  const starts = new Set(
    sectors.map(({ fromDeg }) => normalizeDeg(fromDeg)).filter((deg) => !covered(deg - 1)),
  );
  if (!starts.size) return sectors.length ? [EVERY_WIND] : [];
  return [...starts]
    .sort((a, b) => a - b)
    .map((fromDeg) => {
      let toDeg = fromDeg;
      for (let next = covered(toDeg); next; next = covered(toDeg + 1))
        toDeg = normalizeDeg(next.toDeg);
      return { fromDeg, toDeg };
    });
});

/**
 * For each whole degree, how far it is to the nearest edge: 0 or more inside a sector, negative
 * outside. With this table, ranking a thousand stands costs one look-up for each hour.
 */
export const depthTable = memoizeWeak((sectors: readonly Sector[]) => {
  const merged = mergeSectors(sectors);
  const depths = new Int16Array(360).fill(merged[0] === EVERY_WIND ? 180 : -180);
  merged.forEach((sector, index) => {
    if (sector === EVERY_WIND) return;
    const { fromDeg, toDeg } = sector;
    const width = widthOf(sector);
    const gap = normalizeDeg((merged[index + 1] ?? merged[0] ?? sector).fromDeg - toDeg) || 360;
    for (let n = 0; n <= width / 2; n++)
      depths[(fromDeg + n) % 360] = depths[(fromDeg + width - n) % 360] = n;
    for (let n = 1; n <= gap / 2; n++)
      depths[(toDeg + n) % 360] = depths[(toDeg + gap - n) % 360] = -n;
  });
  return depths;
});

export interface SectorFit {
  /** The sector the wind is in, or else the nearest. */
  sector: Sector;
  depthDeg: number;
}

export function fitOf(fromDeg: number, sectors: readonly Sector[]): SectorFit | null {
  const depthDeg = depthTable(sectors)[fromDeg] ?? -180;
  const sector = mergeSectors(sectors).find(
    (each) => contains(each, fromDeg - depthDeg) || contains(each, fromDeg + depthDeg),
  );
  return sector ? { sector, depthDeg } : null;
}

/** The eighth of the compass around a point: NW is 293–338. Neighbours share an edge. */
const around = (pointDeg: number) => sectorFrom(pointDeg - 22, pointDeg + 23);

export const hasPoint = (sectors: readonly Sector[], pointDeg: number) =>
  sectors.some((sector) => contains(sector, pointDeg));

/** Adds the eighth around a point, or takes it out when the point is already good. */
export function togglePoint(sectors: readonly Sector[], pointDeg: number): Sector[] {
  const eighth = around(pointDeg);
  if (!hasPoint(sectors, pointDeg)) return mergeSectors([...sectors, eighth]);

  const rest = { fromDeg: eighth.toDeg, toDeg: eighth.fromDeg };
  return mergeSectors(sectors).flatMap((sector) => {
    if (isEveryWind(sector)) return [rest];
    if (widthOf(sector) === 0) return contains(rest, sector.fromDeg) ? [sector] : [];
    // Measured from the eighth's far edge, what stays is 0 to `rest`'s width, on either lap.
    const start = normalizeDeg(sector.fromDeg - rest.fromDeg);
    return [start, start - 360].flatMap((lap) => {
      const [from, to] = [Math.max(lap, 0), Math.min(lap + widthOf(sector), widthOf(rest))];
      return from < to ? [sectorFrom(rest.fromDeg + from, rest.fromDeg + to)] : [];
    });
  });
}

export const middleOf = (sector: Sector) =>
  wholeDegree(sector.fromDeg + Math.floor(widthOf(sector) / 2));

/** Each good sector, and where its wind takes the scent. */
export const goodWindLines = (sectors: readonly Sector[]) =>
  mergeSectors(sectors).map((sector) => {
    if (isEveryWind(sector)) return 'Every wind is good.';
    const from = middleOf(sector);
    const scent = { fromDeg: downwind(sector.fromDeg), toDeg: downwind(sector.toDeg) };
    return `Wind from ${compassPoint(from)} ${sectorText(sector)} takes your scent to ${compassPoint(downwind(from))} ${sectorText(scent)}.`;
  });
