/** Stands to and from files. */
import { gpxText } from '@/core/files/gpx';
import { oldestFirst } from '@/core/tiers/access';
import { shareFile } from '@/platform/share';
import { getStored } from './stored';

export function exportGpx(): Promise<void> {
  const { spots, stands } = getStored();
  return shareFile('stands.gpx', 'application/gpx+xml', gpxText(oldestFirst(spots), stands));
}
