/** How the overlay is drawn. Only its GeoJSON changes from hour to hour, so nothing flickers. */
import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import type { ShapeKind } from '@/core/map/overlay';
import type { Colors } from '@/theme/colors';

export const SHAPES = 'shapes';

const is = (kind: ShapeKind): ExpressionSpecification => ['==', ['get', 'kind'], kind];

export function overlayLayers(colors: Colors): LayerSpecification[] {
  const byVerdict: ExpressionSpecification = [
    'match',
    ['coalesce', ['get', 'verdict'], ''],
    'good',
    colors.good,
    'marginal',
    colors.marginal,
    'wrongSide',
    colors.wrongSide,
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
    source: SHAPES,
    filter: ['all', is(kind), ['==', ['to-boolean', ['get', 'dashed']], dashed ?? false]],
    paint: {
      'line-color': color,
      'line-width': width,
      ...(pattern && { 'line-dasharray': pattern }),
    },
  });

  return [
    {
      id: 'cone',
      type: 'fill',
      source: SHAPES,
      filter: is('cone'),
      paint: { 'fill-color': byVerdict, 'fill-opacity': 0.35 },
    },
    line('ring', colors.outline, 1),
    line('limit', colors.warning, 2, { pattern: [3, 2] }),
    line('sector', colors.good, 6),
    line('coneEdge', byVerdict, 2),
    line('coneEdge', byVerdict, 2, { dashed: true, pattern: [3, 2] }),
    line('thermal', colors.warning, 2, { pattern: [2, 2] }),
    line('approach', colors.accent, 3, { pattern: [0.7, 1.3] }),
    line('lane', colors.heading, 3),
    line('lane', colors.bad, 5, { dashed: true, pattern: [1.5, 0.7] }),
    {
      id: 'pin',
      type: 'circle',
      source: SHAPES,
      filter: is('pin'),
      paint: {
        'circle-radius': 6,
        'circle-color': byVerdict,
        'circle-stroke-width': 2.5,
        'circle-stroke-color': colors.card,
      },
    },
  ];
}
