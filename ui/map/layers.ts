/** How the overlay is drawn. Only its GeoJSON changes from hour to hour, so nothing flickers. */
import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import type { Overlay, ShapeKind } from '@/core/map/overlay';
import type { Colors } from '@/theme/colors';
import { MAP_FONT } from './style';

export const OVERLAY_SOURCES = ['shapes', 'labels'] as const satisfies (keyof Overlay)[];

const is = (kind: ShapeKind): ExpressionSpecification => ['==', ['get', 'kind'], kind];

export function overlayLayers(colors: Colors): LayerSpecification[] {
  const byLevel: ExpressionSpecification = [
    'match',
    ['coalesce', ['get', 'level'], ''],
    'good',
    colors.good,
    'marginal',
    colors.marginal,
    'bad',
    colors.bad,
    colors.heading,
  ];

  // Native MapLibre cannot take a dash pattern from the data, so dashed lines have their own layer.
  const line = (
    kind: ShapeKind,
    color: string | ExpressionSpecification,
    width: number,
    { dashed, pattern }: { dashed?: boolean; pattern?: number[] } = {},
  ): LayerSpecification => ({
    id: dashed ? `${kind}-dashed` : kind,
    type: 'line',
    source: 'shapes',
    filter: ['all', is(kind), ['==', ['to-boolean', ['get', 'dashed']], dashed ?? false]],
    paint: {
      'line-color': color,
      'line-width': width,
      ...(pattern && { 'line-dasharray': pattern }),
    },
  });
  const text = {
    'text-field': ['get', 'text'] as ExpressionSpecification,
    'text-font': [MAP_FONT],
  };
  const ink = {
    'text-color': colors.heading,
    'text-halo-color': colors.land,
    'text-halo-width': 2,
  };

  return [
    {
      id: 'cone',
      type: 'fill',
      source: 'shapes',
      filter: is('cone'),
      paint: { 'fill-color': byLevel, 'fill-opacity': 0.35 },
    },
    line('ring', colors.outline, 1),
    line('limit', colors.warning, 2, { pattern: [3, 2] }),
    line('sector', colors.good, 6),
    line('coneEdge', byLevel, 2),
    line('coneEdge', byLevel, 2, { dashed: true, pattern: [3, 2] }),
    line('approach', colors.accent, 3, { pattern: [0.7, 1.3] }),
    line('lane', colors.heading, 3),
    line('lane', colors.bad, 5, { dashed: true, pattern: [1.5, 0.7] }),
    {
      id: 'pin',
      type: 'circle',
      source: 'shapes',
      filter: is('pin'),
      paint: {
        'circle-radius': 6,
        'circle-color': byLevel,
        'circle-stroke-width': 2.5,
        'circle-stroke-color': colors.card,
      },
    },
    {
      id: 'scale-labels',
      type: 'symbol',
      source: 'labels',
      filter: ['!', ['has', 'side']],
      layout: { ...text, 'text-size': 12, 'text-padding': 0 },
      paint: ink,
    },
    ...(['north', 'south'] as const).map((side): LayerSpecification => ({
      id: `names-${side}`,
      type: 'symbol',
      source: 'labels',
      filter: ['==', ['get', 'side'], side],
      layout: {
        ...text,
        'text-size': 13,
        'text-variable-anchor':
          side === 'north'
            ? ['bottom', 'left', 'right', 'top']
            : ['top', 'left', 'right', 'bottom'],
        'text-radial-offset': 0.7,
      },
      paint: ink,
    })),
  ];
}
