/** Turns a route's parameters into records, or into the "not found" page. */
import { useIsFocused, useLocalSearchParams, useNavigation, useRoute } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, type ComponentType } from 'react';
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

/** Under another screen it takes itself off the stack, so that Back never leads to a deleted record. */
function Missing() {
  const [navigation, { key }, focused] = [useNavigation(), useRoute(), useIsFocused()];
  useEffect(() => {
    if (focused) return;
    navigation.dispatch((stack) => {
      const routes = stack.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
    });
  }, [navigation, key, focused]);
  return <NotFound />;
}

export const withSpot = (Page: ComponentType<SpotProps>) =>
  function SpotRoute() {
    const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
    const spot = useSpot(id);
    return spot ? <Page key={id} spot={spot} at={linkedInstant(at)} /> : <Missing />;
  };

export const withStand = (Page: ComponentType<StandProps>) =>
  function StandRoute() {
    const { id, at } = useLocalSearchParams<{ id: string; at?: string }>();
    const stand = useStand(id);
    const spot = useSpot(stand?.spotId);
    return stand && spot ? (
      <Page key={id} spot={spot} stand={stand} at={linkedInstant(at)} />
    ) : (
      <Missing />
    );
  };
