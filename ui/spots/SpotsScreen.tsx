/** The home screen. With no spots it is also the first run. */
import { useState } from 'react';
import { links } from '@/core/navigation/links';
import type { Spot } from '@/core/library/records';
import { askForLocation } from '@/state/device';
import { refreshForecasts } from '@/state/forecasts';
import { useSpots } from '@/state/library';
import { useStorageHealth } from '@/state/persistence';
import { changeSettings, useSetting } from '@/state/settings';
import { Button, IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { goTo } from '../page/navigation';
import { usePanes } from '../page/panes';
import { TabScreen } from '../page/TabScreen';
import { PremiumEndedNotice } from '../premium/PremiumEndedNotice';
import { Text } from '../components/Text';
import { EnterWindSheet, type WindRequest } from '../wind/EnterWindSheet';
import { WelcomeRose } from '../wind/WelcomeRose';
import { SpotCard } from './SpotCard';
import { SpotScreen } from './SpotScreen';

function FirstRun() {
  const firstRunDone = useSetting('firstRunDone');
  const begin = () => {
    if (!firstRunDone) void askForLocation();
    changeSettings({ firstRunDone: true });
    goTo(links.newSpot);
  };
  return (
    <Card>
      <WelcomeRose />
      <Text kind="heading" center>
        Is the wind right for your stand?
      </Text>
      <Text center>
        Mark where you hunt and which winds are good there. Every hour then gets a verdict, with its
        reason, and it all works without signal.
      </Text>
      <Text kind="note" center>
        No account and no tracking. Location is optional: it places pins and works the compass.
      </Text>
      <Button tone="primary" onPress={begin}>
        Add your first spot
      </Button>
    </Card>
  );
}

function RedModeButton() {
  const on = !!useSetting('redMode');
  return (
    <IconButton
      icon="moon"
      role="switch"
      aria-checked={on}
      label="Red night mode"
      tone={on ? 'primary' : 'quiet'}
      onPress={() => changeSettings({ redMode: !on })}
    />
  );
}

export function SpotsScreen() {
  const spots = useSpots();
  const unread = useStorageHealth((health) => health.unread.includes('spots'));
  const { wide } = usePanes();
  const [besideId, setBesideId] = useState<string>();
  const [windRequest, setWindRequest] = useState<WindRequest | null>(null);
  const beside = spots.find(({ id }) => id === besideId) ?? (wide ? spots[0] : undefined);
  if (beside && beside.id !== besideId) setBesideId(beside.id);

  const render = (spot: Spot) => (
    <SpotCard
      spot={spot}
      current={wide && spot === beside}
      onEnterWind={setWindRequest}
      onSelect={wide ? setBesideId : undefined}
    />
  );
  return (
    <>
      <TabScreen
        title="Spots"
        actions={
          <>
            <RedModeButton />
            {spots.length > 0 && (
              <IconButton
                icon="plus"
                label="Add spot"
                repeats={false}
                onPress={() => goTo(links.newSpot)}
              />
            )}
          </>
        }
        rows={{ items: spots, first: 1, keyOf: ({ id }) => id, render }}
        detail={beside && <SpotScreen key={beside.id} spot={beside} at={null} />}
        onPull={() => refreshForecasts('always')}
      >
        <PremiumEndedNotice />
        {!spots.length && !unread && <FirstRun />}
      </TabScreen>
      {windRequest && <EnterWindSheet {...windRequest} onClose={() => setWindRequest(null)} />}
    </>
  );
}
