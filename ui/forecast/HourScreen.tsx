/** What Spot Detail and Stand Detail share: the wind's source on top, and the hour bar below. */
import { useState } from 'react';
import type { Stand } from '@/core/library/records';
import { refreshForecast, usesSampleData } from '@/state/forecasts';
import type { HourSelection } from '@/state/hourSelection';
import type { SpotView } from '@/state/spotView';
import { Column } from '../components/Box';
import { Screen, type ScreenProps } from '../page/Screen';
import { EnterWindSheet } from '../wind/EnterWindSheet';
import { HourBar } from './HourControls';
import { DataAge, EnteredNote, SampleNote } from './SourceNote';

interface Props<T> extends ScreenProps<T> {
  view: SpotView;
  choice: HourSelection;
  /** The stands that an entered wind is previewed on. */
  stands: readonly Stand[];
}

export function HourScreen<T>({ view, choice, stands, children, ...screen }: Props<T>) {
  const [entering, setEntering] = useState(false);
  const enter = () => {
    choice.pick(null);
    setEntering(true);
  };
  const { entered, at } = choice.moment;
  return (
    <>
      <Screen
        {...screen}
        footer={view.forecast && <HourBar view={view} choice={choice} />}
        onPull={() => refreshForecast(view.spot, 'always')}
      >
        <Column gap={6}>
          {entered ? (
            <EnteredNote view={view} onChange={enter} />
          ) : (
            <SampleNote onEnterWind={enter} />
          )}
          <DataAge
            view={view}
            at={at}
            onEnterWind={usesSampleData || entered ? undefined : enter}
          />
        </Column>
        {children}
      </Screen>
      {entering && (
        <EnterWindSheet view={view} stands={stands} onClose={() => setEntering(false)} />
      )}
    </>
  );
}
