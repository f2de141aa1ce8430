/** Spot Detail: the wind at the selected hour, and its stands with the usable ones first. */
import { useState } from 'react';
import { links } from '@/core/navigation/links';
import { GRADE, isUsable, rankInWind } from '@/core/wind/verdict';
import { useHourSelection } from '@/state/hourSelection';
import { useSpotAccess } from '@/state/library';
import { Row } from '../components/Box';
import { Button, IconButton } from '../components/Button';
import { Card, CardRow } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { DayTabs, HourBar } from '../forecast/HourControls';
import { HourScreen } from '../forecast/HourScreen';
import { HourStrip } from '../forecast/HourStrip';
import { RecordActions } from '../forms/RecordActions';
import { goTo } from '../page/navigation';
import { usePanes } from '../page/panes';
import type { SpotProps } from '../page/routeParams';
import { DAY_LOCKED, Locked, ReadOnly } from '../premium/Locks';
import { SitJump } from '../sits/SitJump';
import { HuntingHours } from '../sky/HuntingHours';
import { StrongWindCaution } from '../wind/VerdictMark';
import { WindFigures } from '../wind/WindFigures';
import { SpotMap } from './SpotMap';
import { SpotSections } from './SpotSections';
import { StandRow } from './StandRow';

/** More than this would bury the sections below the list. Usable stands are never held back. */
const STANDS_AT_FIRST = 12;

const useStyles = makeStyles(() => ({
  count: { flexGrow: 1, paddingLeft: 4 },
  heading: { marginBottom: 6 },
  narrow: { paddingHorizontal: 12 },
  wide: { flexGrow: 1, paddingHorizontal: 12 },
}));

export function SpotScreen({ spot, at }: SpotProps) {
  const styles = useStyles();
  const selection = useHourSelection(spot, at);
  const canEdit = useSpotAccess(spot) === 'allowed';
  const [showAll, setShowAll] = useState(false);
  const [mapOpen, setMapOpen] = useState(false);
  const roomForIcons = usePanes().cardWidth >= 300;
  const { stands, format, asOf, today } = selection.view;
  const { selected, dates, pickDate } = selection;
  const { unlocked, hour, date, locked, linkAt } = selected;

  const ranked = unlocked && rankInWind(unlocked.wind, stands);
  const grades = ranked?.map(({ verdict }) => verdict.grade) ?? [];
  const ordered = ranked?.map(({ stand }) => stand) ?? stands;
  const listed = showAll
    ? ordered
    : ordered.slice(0, Math.max(STANDS_AT_FIRST, grades.filter(isUsable).length));
  const good = grades.filter((grade) => grade === GRADE.good).length;

  return (
    <>
      <HourScreen
        selection={selection}
        title={spot.name}
        parent={links.home}
        actions={
          canEdit && (
            <IconButton
              icon="edit"
              label="Edit spot"
              onPress={() => goTo(links.editSpot(spot.id))}
            />
          )
        }
        rows={{
          items: listed,
          first: 5,
          render: (stand) => (
            <CardRow first={stand === listed[0]} last={stand === listed.at(-1)}>
              <StandRow stand={stand} selection={selection} />
            </CardRow>
          ),
        }}
        below={
          <>
            {listed.length < stands.length && (
              <Button onPress={() => setShowAll(true)}>{`Show all ${stands.length} stands`}</Button>
            )}
            {stands.length > 0 && !locked && (
              <Text kind="small">
                The bars run from midnight to midnight: tall is Good, half is Marginal, flat is not
                usable. The line marks your hours. In the hours above, G is the gust and ◆ a shift.
              </Text>
            )}
            <Card>
              <HuntingHours spot={spot} format={format} now={asOf} />
              <Row wrap>
                <Button style={styles.wide} onPress={() => goTo(links.hourly(spot.id, linkAt))}>
                  Hourly Forecast
                </Button>
                <Button style={styles.wide} onPress={() => goTo(links.sky(spot.id, date))}>
                  Light & Moon
                </Button>
              </Row>
            </Card>
            <Button icon="import" onPress={() => goTo(links.import)}>
              Import stands
            </Button>
          </>
        }
        aside={<SpotSections selection={selection} />}
        end={<RecordActions record={spot} />}
      >
        {!canEdit && <ReadOnly />}
        <Card dense>
          <DayTabs dates={dates} date={date} today={today} onChange={pickDate} />
          <SitJump selection={selection} />
          <HourStrip selection={selection} />
          <WindFigures hour={hour} display={format} testID="wind" />
        </Card>
        {locked && <Locked text={DAY_LOCKED} testID="locked" />}
        {hour && <StrongWindCaution hours={[hour]} />}
        <Row wrap style={styles.heading}>
          <Text
            kind="figure"
            role="heading"
            aria-level={2}
            testID="good-count"
            style={styles.count}
          >
            {ranked?.length ? `${good} of ${stands.length} Good` : 'Stands'}
          </Text>
          {stands.length > 0 && (
            <Button
              small
              icon={roomForIcons ? 'map' : undefined}
              style={styles.narrow}
              onPress={() => setMapOpen(true)}
            >
              Map
            </Button>
          )}
          <Button
            small
            icon={roomForIcons ? 'plus' : undefined}
            testID="add-stand"
            tone={stands.length ? 'quiet' : 'primary'}
            style={styles.narrow}
            onPress={() => goTo(links.newStand(spot.id))}
          >
            Add stand
          </Button>
        </Row>
        {!stands.length && (
          <Text>
            Add a stand and say which winds are good for it. Every hour then gets a verdict.
          </Text>
        )}
      </HourScreen>
      {mapOpen && (
        <Sheet
          title={spot.name}
          onClose={() => setMapOpen(false)}
          footer={<HourBar selection={selection} />}
        >
          <SpotMap selection={selection} />
        </Sheet>
      )}
    </>
  );
}
