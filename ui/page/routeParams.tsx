/** Turns a route's parameters into records, or into the "not found" page. */
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { linkedInstant } from '@/core/navigation/links';
import type { Spot, Stand } from '@/core/library/records';
import { useSpot, useStand } from '@/state/library';
import { NotFound } from './ErrorScreens';

export interface SpotProps {
  spot: Spot;
  /** The hour that the link selects. */
  at: number | null;
}

export interface StandProps extends SpotProps {
  stand: Stand;
}

export const withSpot = (Page: ComponentType<SpotProps>) =>
  function SpotRoute() {
    const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
    const spot = useSpot(id);
    return spot ? <Page key={id} spot={spot} at={linkedInstant(at)} /> : <NotFound />;
  };

export const withStand = (Page: ComponentType<StandProps>) =>
  function StandRoute() {
    const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
    const stand = useStand(id);
    const spot = useSpot(stand?.spotId);
    return stand && spot ? (
      <Page key={id} spot={spot} stand={stand} at={linkedInstant(at)} />
    ) : (
      <NotFound />
    );
  };
