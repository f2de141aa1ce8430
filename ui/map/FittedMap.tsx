/** A map in a scrolling page, fitted to a circle. It takes no drags, so the page always scrolls. */
import { useState } from 'react';
import { View } from 'react-native';
import { fitted, zoomedBy } from '@/core/map/camera';
import type { Overlay } from '@/core/map/overlay';
import { clamp } from '@/core/util/numbers';
import type { Place } from '@/core/library/records';
import { useInView } from '../page/Pane';
import { usePanes } from '../page/panes';
import { MapFrame } from './MapFrame';

const MARGIN_PT = 22;

interface Props {
  centre: Place;
  radiusM: number;
  overlay: Overlay;
  description: string;
  /** By default it is square. */
  height?: number;
}

export function FittedMap({ centre, radiusM, overlay, description, ...size }: Props) {
  const { cardWidth } = usePanes();
  const height = Math.min(cardWidth, size.height ?? 440);
  const [steps, setSteps] = useState(0);
  const [near, watch] = useInView(0.5);
  // Far off screen the map keeps what it last drew, and costs the hour bar nothing.
  const [drawn, setDrawn] = useState<Overlay | null>(null);
  if (near && drawn !== overlay) setDrawn(overlay);

  return (
    <View {...watch}>
      <MapFrame
        wanted={drawn !== null}
        camera={zoomedBy(fitted(centre, radiusM, height / 2 - MARGIN_PT), steps)}
        overlay={drawn ?? overlay}
        description={description}
        onZoom={(by) => setSteps(clamp(steps + by, -12, 5))}
        style={{ height }}
      />
    </View>
  );
}
