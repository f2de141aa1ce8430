/** What the screens of one hour share: the wind's source and official alerts on top, the hour bar below. */
import { useState } from 'react';
import type { Stand } from '@/core/library/records';
import { spanContains, type Span } from '@/core/time/zone';
import { periodAround, type Period } from '@/core/wind/period';
import { refreshForecast } from '@/state/forecasts';
import type { HourSelection } from '@/state/hourSelection';
import type { SpotView } from '@/state/spotView';
import { Column } from '../components/Box';
import { Screen, type ScreenProps } from '../page/Screen';
import { EnterWindSheet } from '../wind/EnterWindSheet';
import { HourBar } from './HourControls';
import { OfficialAlerts } from './OfficialAlerts';
import { SourceBar } from './SourceBar';

interface Props<T> extends ScreenProps<T> {
  view: SpotView;
  selection: HourSelection;
  /** The stand that the screen is about, if it is about one. */
  stand?: Stand;
}

export function HourScreen<T>({ view, selection, stand, children, ...screen }: Props<T>) {
  const [period, setPeriod] = useState<Period | null>(null);
  const { spot, asOf } = view;
  const { hour, at } = selection.selected;
  const showEntered = (span: Span) => !spanContains(span, at) && selection.pick(span.start);
  return (
    <>
      <Screen
        {...screen}
        footer={<HourBar view={view} selection={selection} />}
        onPull={() => refreshForecast(spot, 'always')}
      >
        <Column gap={8}>
          <SourceBar
            view={view}
            hours={hour ? [hour] : []}
            at={at}
            onEnterWind={() => setPeriod(periodAround(spot, at, asOf))}
          />
          <OfficialAlerts view={view} />
          {children}
        </Column>
      </Screen>
      {period && (
        <EnterWindSheet
          spot={spot}
          period={period}
          stand={stand}
          onUsed={showEntered}
          onClose={() => setPeriod(null)}
        />
      )}
    </>
  );
}
