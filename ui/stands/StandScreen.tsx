/** Stand Detail: the verdict and its cone first, then the sits, the compass and the hours ahead. */
import { links } from '@/core/navigation/links';
import { nextGoodRun } from '@/core/sits/stretch';
import { runText } from '@/core/sits/words';
import { OUTSIDE_HOURS, touchesHours } from '@/core/sky/huntingHours';
import { GRADE, graderFor } from '@/core/wind/verdict';
import { windText } from '@/core/wind/words';
import { useHourSelection } from '@/state/hourSelection';
import { useStandAccess } from '@/state/library';
import { IconButton } from '../components/Button';
import { Card, LinkRow } from '../components/Card';
import { dayAndHourText } from '../forecast/HourControls';
import type { StandHourProps } from '../forecast/hourProps';
import { HourScreen } from '../forecast/HourScreen';
import { withOrigin } from '../forecast/SourceNote';
import { RecordActions } from '../forms/RecordActions';
import { goTo } from '../page/navigation';
import { usePanes } from '../page/panes';
import type { StandProps } from '../page/routeParams';
import { ReadOnly } from '../premium/Locks';
import { DaySits } from '../sits/DaySits';
import { StandCompass } from './StandCompass';
import { StandMap } from './StandMap';
import { VerdictCard } from './VerdictCard';
import { VerdictTimeline } from './VerdictTimeline';

function NextGood({ stand, selection }: StandHourProps) {
  const { spot, unlocked, today, format } = selection.view;
  const hour = selection.selected.unlocked;
  if (!hour || graderFor(stand.goodSectors)(hour.wind) === GRADE.good) return null;
  const run = nextGoodRun(unlocked, stand, hour);
  if (!run) return null;
  const wind = withOrigin(`At first ${windText(run.first.wind, format)}`, [run.first]);
  return (
    <Card>
      <LinkRow
        icon="clock"
        title={`Next Good: ${runText(run, today, format)}${unlocked.at(run.end) ? '' : ' at least'}`}
        detail={touchesHours(spot, run) ? wind : `${wind}. ${OUTSIDE_HOURS}`}
        onPress={() => selection.pick(run.start)}
      />
    </Card>
  );
}

export function StandScreen({ spot, stand, at }: StandProps) {
  const selection = useHourSelection(spot, at);
  const canEdit = useStandAccess(spot.id, stand) === 'allowed';
  const { wide } = usePanes();
  const { view, selected } = selection;
  const { locked, linkAt, unlocked } = selected;
  const caption = withOrigin(dayAndHourText(view, selected.at), [unlocked]);
  const compass = (
    <StandCompass stand={stand} hour={unlocked} display={view.format} caption={caption} />
  );

  return (
    <HourScreen
      selection={selection}
      stand={stand}
      title={stand.name}
      parent={links.spot(spot.id)}
      actions={
        canEdit && (
          <IconButton
            icon="edit"
            label="Edit stand"
            onPress={() => goTo(links.editStand(stand.id))}
          />
        )
      }
      aside={
        <>
          <StandMap stand={stand} selection={selection} />
          {wide && compass}
        </>
      }
      end={
        <>
          <NextGood stand={stand} selection={selection} />
          {!locked && <DaySits stand={stand} selection={selection} />}
          {!wide && compass}
          <VerdictTimeline stand={stand} selection={selection} />
          <Card>
            <LinkRow
              icon="weather"
              title="Hourly Forecast"
              detail={spot.name}
              onPress={() => goTo(links.hourly(spot.id, linkAt))}
            />
            <LinkRow
              icon="grid"
              title="Score"
              onPress={() => goTo(links.score(stand.id, linkAt))}
            />
          </Card>
          <RecordActions record={stand} />
        </>
      }
    >
      {!canEdit && <ReadOnly />}
      <VerdictCard stand={stand} selection={selection} />
    </HourScreen>
  );
}
