/** Spot Detail: the wind at the selected hour, and what it means for each stand. */
import { useMemo, useState } from 'react';
import { links } from '@/core/navigation/links';
import type { Stand } from '@/core/library/records';
import { useHourSelection } from '@/state/hourSelection';
import { useCanEdit } from '@/state/library';
import { useSpotView } from '@/state/spotView';
import { useFeature } from '@/state/tier';
import { Row } from '../components/Box';
import { Button, IconButton } from '../components/Button';
import { Card, Heading } from '../components/Card';
import { DayTabs } from '../forecast/HourControls';
import { HourScreen } from '../forecast/HourScreen';
import { HourStrip } from '../forecast/HourStrip';
import { RecordActions } from '../forms/RecordActions';
import type { SpotProps } from '../page/routeParams';
import { goTo } from '../page/navigation';
import { DAY_LOCKED, Locked, ReadOnly } from '../premium/Locks';
import { HuntingHours } from '../sky/HuntingHours';
import { Text } from '../components/Text';
import { WindFigures } from '../wind/WindFigures';
import { SpotSections } from './SpotSections';
import { StandRow } from './StandRow';

/** More than this would bury the sections below the list. */
const STANDS_AT_FIRST = 12;
const WIDE = { flexGrow: 1, paddingHorizontal: 12 };

export function SpotScreen({ spot, at }: SpotProps) {
  const view = useSpotView(spot);
  const choice = useHourSelection(view, at);
  const { stands, forecast, format, now } = view;
  const { moment } = choice;
  const canEdit = useCanEdit(spot);
  const mayRank = useFeature('ranking');
  const [showAll, setShowAll] = useState(false);
  const listed = useMemo(
    () => (showAll ? stands : stands.slice(0, STANDS_AT_FIRST)),
    [showAll, stands],
  );

  return (
    <HourScreen
      view={view}
      choice={choice}
      stands={mayRank ? stands : stands.slice(0, 1)}
      title={spot.name}
      parent={links.home}
      actions={
        canEdit && (
          <IconButton icon="edit" label="Edit spot" onPress={() => goTo(links.editSpot(spot.id))} />
        )
      }
      rows={{
        items: listed,
        first: 2,
        keyOf: ({ id }: Stand) => id,
        render: (stand) => <StandRow view={view} stand={stand} moment={moment} />,
      }}
      below={
        <>
          {listed.length < stands.length && (
            <Button onPress={() => setShowAll(true)}>{`Show all ${stands.length} stands`}</Button>
          )}
          {stands.length > 0 && moment.air && !moment.entered && (
            <Text kind="small">
              The bars run from midnight to midnight: tall is Good, half is Marginal, flat is Bad.
              The line marks your hours.
            </Text>
          )}
          <Card>
            <HuntingHours spot={spot} format={format} now={now} />
            <Row wrap>
              <Button style={WIDE} onPress={() => goTo(links.hourly(spot.id, moment.picked))}>
                Hourly Forecast
              </Button>
              <Button style={WIDE} onPress={() => goTo(links.sky(spot.id, moment.date))}>
                Light & Moon
              </Button>
            </Row>
          </Card>
        </>
      }
      aside={
        <>
          <SpotSections view={view} moment={moment} />
          <RecordActions record={spot} />
        </>
      }
    >
      {!canEdit && <ReadOnly />}
      {(forecast || moment.wind) && (
        <Card>
          <DayTabs view={view} date={moment.date} onChange={choice.pickDate} />
          {moment.wind ? (
            <WindFigures wind={moment.wind} display={format} testID="wind" />
          ) : (
            <Text kind="strong">No forecast for this hour.</Text>
          )}
          {forecast && (
            <>
              <HourStrip view={view} choice={choice} />
            </>
          )}
        </Card>
      )}
      {moment.locked && <Locked text={DAY_LOCKED} testID="locked" />}
      <Heading title="Stands">
        <Button
          icon="plus"
          testID="add-stand"
          tone={stands.length ? 'quiet' : 'primary'}
          onPress={() => goTo(links.newStand(spot.id))}
        >
          Add stand
        </Button>
      </Heading>
      {!stands.length && (
        <Text>
          Add a stand and say which winds are good for it. Every hour then gets a verdict.
        </Text>
      )}
    </HourScreen>
  );
}
