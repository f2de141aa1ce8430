/** Stand Detail: the verdict and its reason first, then the map, the sits, the day and the compass. */
import { links } from '@/core/navigation/links';
import { nextGoodRun } from '@/core/sits/outlook';
import { runText } from '@/core/sits/words';
import { OUTSIDE_HOURS, touchesHours } from '@/core/sky/huntingHours';
import { judge } from '@/core/wind/verdict';
import { windText } from '@/core/wind/words';
import { useHourSelection, type HourSelection } from '@/state/hourSelection';
import { useCanEdit } from '@/state/library';
import { useSpotView, type SpotView } from '@/state/spotView';
import { IconButton } from '../components/Button';
import { Card, LinkRow } from '../components/Card';
import { DayTabs, momentText } from '../forecast/HourControls';
import { HourScreen } from '../forecast/HourScreen';
import { withSampleLabel } from '../forecast/SourceNote';
import { RecordActions } from '../forms/RecordActions';
import type { StandProps } from '../page/routeParams';
import { goTo } from '../page/navigation';
import { usePanes } from '../page/panes';
import { DAY_LOCKED, Locked, ReadOnly } from '../premium/Locks';
import { DaySits } from '../sits/DaySits';
import { Text } from '../components/Text';
import { VerdictBadge } from '../wind/VerdictMark';
import { WindFigures } from '../wind/WindFigures';
import { ScentFacts } from './ScentFacts';
import { StandCompass } from './StandCompass';
import { StandMap } from './StandMap';
import { VerdictTimeline } from './VerdictTimeline';

interface PartProps extends Pick<StandProps, 'stand'> {
  view: SpotView;
  choice: HourSelection;
}

function NextGood({
  view: { spot, judged, forecast, today, format, now },
  stand,
  choice: { moment, pick },
}: PartProps) {
  if (!judged) return null;
  const run = nextGoodRun(stand, judged, Math.max(now, moment.at));
  if (!run) {
    const reach = judged.end === forecast?.end ? 'in the forecast' : 'through tomorrow';
    return <Text kind="note">{`No later hour ${reach} has the right wind.`}</Text>;
  }
  return (
    <LinkRow
      icon="clock"
      title={`Next Good: ${runText(run, today, format)}`}
      detail={
        windText(run.first.wind, format) + (touchesHours(spot, run) ? '' : `. ${OUTSIDE_HOURS}`)
      }
      onPress={() => pick(run.start)}
    />
  );
}

function VerdictCard(props: PartProps) {
  const { view, stand, choice } = props;
  const { air, wind, locked, entered, date } = choice.moment;
  const verdict = air && judge(air.wind, stand.goodSectors);
  return (
    <Card>
      <DayTabs view={view} date={date} onChange={choice.pickDate} />
      {locked && <Locked text={DAY_LOCKED} testID="locked" />}
      {verdict && <VerdictBadge verdict={verdict} display={view.format} testID="verdict" />}
      {wind ? (
        <WindFigures wind={wind} display={view.format} testID="wind" />
      ) : (
        <Text kind="strong">No forecast for this hour. Enter the wind to get a verdict.</Text>
      )}
      {!locked && <ScentFacts main stand={stand} air={air} display={view.format} />}
      {verdict && verdict.level !== 'good' && !entered && <NextGood {...props} />}
    </Card>
  );
}

export function StandScreen({ spot, stand, at }: StandProps) {
  const view = useSpotView(spot);
  const choice = useHourSelection(view, at);
  const { moment, pick } = choice;
  const { date, locked, picked } = moment;
  const canEdit = useCanEdit(spot, stand);
  const { wide } = usePanes();
  const caption = moment.entered ? 'Entered wind' : withSampleLabel(momentText(view, moment));
  const compass = (
    <StandCompass stand={stand} air={moment.air} display={view.format} caption={caption} />
  );

  return (
    <HourScreen
      view={view}
      choice={choice}
      stands={[stand]}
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
          <StandMap view={view} stand={stand} choice={choice} />
          {wide && compass}
        </>
      }
      end={
        <>
          {!locked && <DaySits view={view} stand={stand} date={date} onPick={pick} />}
          {!wide && compass}
          <VerdictTimeline
            view={view}
            stand={stand}
            date={date}
            chosen={moment.entered ? null : moment.hour}
            onPick={pick}
          />
          <Card>
            <LinkRow
              icon="weather"
              title="Hourly Forecast"
              detail={spot.name}
              onPress={() => goTo(links.hourly(spot.id, picked))}
            />
            <LinkRow
              icon="grid"
              title="Score"
              onPress={() => goTo(links.score(stand.id, picked))}
            />
          </Card>
          <RecordActions record={stand} />
        </>
      }
    >
      {!canEdit && <ReadOnly />}
      <VerdictCard view={view} stand={stand} choice={choice} />
    </HourScreen>
  );
}
