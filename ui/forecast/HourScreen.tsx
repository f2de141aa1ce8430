/** What the screens of one hour share: the wind's source and official alerts on top, the hour bar below. */
import { useState } from 'react';
import type { Stand } from '@/core/library/records';
import { spanContains, type Span } from '@/core/time/zone';
import { periodAround, type Period } from '@/core/wind/period';
import { refreshForecast } from '@/state/forecasts';
import { Column } from '../components/Box';
import { Screen, type ScreenProps } from '../page/Screen';
import { EnterWindSheet } from '../wind/EnterWindSheet';
import { HourBar } from './HourControls';
import type { HourProps } from './hourProps';
import { OfficialAlerts } from './OfficialAlerts';
import { SourceBar } from './SourceBar';

interface Props<T> extends ScreenProps<T>, HourProps {
  /** The stand that the screen is about, if it is about one. */
  stand?: Stand;
}

export function HourScreen<T>({ selection, stand, children, ...screen }: Props<T>) {
  const [period, setPeriod] = useState<Period | null>(null);
  const { view, selected, pick } = selection;
  const { spot, asOf } = view;
  const { hour, at } = selected;
  const showEntered = (span: Span) => !spanContains(span, at) && pick(span.start);
  return (
    <>
      <Screen
        {...screen}
        footer={<HourBar selection={selection} />}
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
