/** Enter the wind: for now, a sit or a day, at one spot or several. Nothing is saved until it is used. */
import { useState } from 'react';
import type { Spot, Stand } from '@/core/library/records';
import { sitName } from '@/core/sits/words';
import { dayText } from '@/core/time/words';
import type { Span } from '@/core/time/zone';
import { draftText } from '@/core/wind/draft';
import type { EnteredWind } from '@/core/wind/entered';
import { periodAfter, periodSpan, type Period } from '@/core/wind/period';
import { readWindText } from '@/core/wind/readText';
import { enterWind } from '@/state/enteredWinds';
import { useSpots } from '@/state/library';
import { useSpotView } from '@/state/spotView';
import { Column, Row } from '../components/Box';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { makeStyles } from '../components/makeStyles';
import { Sheet } from '../components/Sheet';
import { EnteredWindList } from './EnteredWindList';
import { PeriodPicker } from './PeriodPicker';
import { SpotPicker } from './SpotPicker';
import { WindInput } from './WindInput';
import { WindPreview } from './WindPreview';

/** What the sheet opens on. */
export interface WindRequest {
  spot: Spot;
  period: Period;
  /** By default, that spot alone. */
  spotIds?: readonly string[];
}

interface Props extends WindRequest {
  /** Previewed in place of the spot's best stand. */
  stand?: Stand;
  onUsed?: (hours: Span) => void;
  onClose: () => void;
}

const useStyles = makeStyles(() => ({ button: { flexGrow: 1, paddingHorizontal: 12 } }));

export function EnterWindSheet({ spot, stand, onUsed, onClose, ...opened }: Props) {
  const styles = useStyles();
  const view = useSpotView(spot);
  const spots = useSpots();
  const { format, asOf, today, timeline } = view;
  const [period, setPeriod] = useState(opened.period);
  const [spotIds, setSpotIds] = useState(opened.spotIds ?? [spot.id]);
  /** Until the hunter changes it, the field shows what the period already holds. */
  const [typed, setTyped] = useState<string | null>(null);

  const span = periodSpan(spot, period, asOf);
  const held = span && timeline.at(Math.max(span.start, (span.start + span.end) / 2 - 1))?.entry;
  const text = typed ?? (held ? draftText(held, format) : '');
  const reading = text.trim() ? readWindText(text, format) : null;
  const following = periodAfter(spot, period, asOf);

  const saveThen = (then: (hours: Span) => void) =>
    reading?.ok && span && spotIds.length
      ? () => {
          enterWind(
            spots.filter(({ id }) => spotIds.includes(id)),
            period,
            reading.value,
          );
          then(span);
        }
      : null;
  const finish = (hours: Span) => {
    onUsed?.(hours);
    onClose();
  };
  const moveTo = (to: Period) => {
    setPeriod(to);
    setTyped(null);
  };
  const change = ({ start, end }: EnteredWind) => {
    moveTo({ kind: 'hours', start, end });
    setSpotIds([spot.id]);
  };

  return (
    <Sheet
      title="Enter the wind"
      onClose={onClose}
      footer={
        <Column gap={8}>
          <WindPreview view={view} period={period} reading={reading} stand={stand} />
          <Row wrap>
            <Button
              tone="primary"
              testID="use-wind"
              style={styles.button}
              onPress={saveThen(finish)}
            >
              Use this wind
            </Button>
            {following && (
              <Button
                small
                testID="use-wind-next"
                label={`Use it, then enter ${following.kind === 'day' ? dayText(following.date, today) : sitName({ date: following.date, kind: following.kind }, today)}`}
                style={styles.button}
                onPress={saveThen(() => moveTo(following))}
              >
                {`Use, then next ${following.kind === 'day' ? 'day' : 'sit'}`}
              </Button>
            )}
          </Row>
        </Column>
      }
    >
      <Column gap={6}>
        <PeriodPicker view={view} period={period} onChange={setPeriod} />
        <SpotPicker spot={spot} ids={spotIds} onChange={setSpotIds} />
      </Column>
      <Card dense>
        <WindInput text={text} display={format} onChange={setTyped} />
      </Card>
      <EnteredWindList view={view} onChange={change} />
    </Sheet>
  );
}
