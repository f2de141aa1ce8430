/** The one map style, for both hosts. It names no host: tiles and font are the app's own files. */
import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { Colors } from '@/theme/colors';

/** For the base map's towns alone. */
const MAP_FONT = 'Figtree';
export const LAST_TILE_ZOOM = 6;
/** Past this the tiles show nothing true, and stretching them further costs memory. */
const BLANK_FROM_ZOOM = 12;

export function mapStyle(
  colors: Colors,
  tiles: SourceSpecification,
  fontUrl: string,
): StyleSpecification {
  const from = (id: string) => ({
    id,
    source: 'world',
    'source-layer': id,
    maxzoom: BLANK_FROM_ZOOM,
  });
  const fill = (id: string, color: string): LayerSpecification => ({
    ...from(id),
    type: 'fill',
    paint: { 'fill-color': color },
  });
  const line = (id: string, color: string, width: number): LayerSpecification => ({
    ...from(id),
    type: 'line',
    paint: { 'line-color': color, 'line-width': width },
  });
  return {
    version: 8,
    'font-faces': { [MAP_FONT]: [{ url: fontUrl }] },
    sources: { world: tiles },
    layers: [
      {
        id: 'ground',
        type: 'background',
        paint: {
          'background-color': [
            'interpolate',
            ['linear'],
            ['zoom'],
            BLANK_FROM_ZOOM - 1,
            colors.water,
            BLANK_FROM_ZOOM,
            colors.land,
          ],
        },
      },
      fill('land', colors.land),
      fill('lakes', colors.water),
      line('rivers', colors.water, 1.2),
      line('roads', colors.road, 1),
      line('states', colors.border, 0.6),
      line('countries', colors.border, 1.2),
      {
        ...from('towns'),
        type: 'symbol',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [MAP_FONT],
          'text-size': 12,
          'text-padding': 10,
        },
        paint: {
          'text-color': colors.muted,
          'text-halo-color': colors.land,
          'text-halo-width': 1.2,
        },
      },
    ],
  };
}
