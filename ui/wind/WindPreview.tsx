/** How the typed wind was read, and the stand it would pick, before anything is saved. */
import { SIT_KINDS, type Stand } from '@/core/library/records';
import { standsInUse } from '@/core/sits/sits';
import type { Result } from '@/core/util/result';
import type { Period } from '@/core/wind/period';
import { levelText } from '@/core/wind/reason';
import { isUsable, rankInWind } from '@/core/wind/verdict';
import { windView, type WindReading } from '@/core/wind/view';
import { windText } from '@/core/wind/words';
import { previewHours } from '@/state/enteredWinds';
import { useCompetingStands } from '@/state/library';
import type { SpotView } from '@/state/spotView';
import { Column } from '../components/Box';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { DAY_LOCKED } from '../premium/Locks';
import { periodText } from './PeriodPicker';
import { StrongWindCaution, VerdictPanel, verdictColor } from './VerdictMark';
import { Disagreement } from './WindFigures';

const useStyles = makeStyles(() => ({ panel: { minHeight: 72 } }));

interface Props {
  view: SpotView;
  period: Period;
  /** Null while the field is empty. */
  reading: Result<WindReading> | null;
  /** Judged in place of the spot's best. */
  stand?: Stand;
}

export function WindPreview({ view, period, reading, stand }: Props) {
  const styles = useStyles();
  const competing = useCompetingStands(view.spot.id);
  const wind = reading?.ok ? reading.value : null;
  const hours = wind ? previewHours(view, period, wind) : [];
  const [hour] = hours;
  const kind = SIT_KINDS.find((each) => each === period.kind);
  const stands = stand ? [stand] : standsInUse(view.spot, competing, kind);
  const [best] = hour ? rankInWind(hour.wind, stands) : [];
  const named = best && (isUsable(best.verdict.grade) || stands.length === 1) ? best : null;
  const grade = best?.verdict.grade ?? null;
  const answer = named
    ? `${named.stand.name} · ${levelText(named.verdict)}`
    : best && 'No stand is right for this wind';

  return (
    <VerdictPanel grade={grade} style={styles.panel} aria-live="polite" testID="wind-preview">
      <Column grow gap={0}>
        <Text kind="small">{periodText(view, period)}</Text>
        {!!answer && (
          <Text kind="figure" color={verdictColor(grade)}>
            {answer}
          </Text>
        )}
        {wind ? (
          <Text kind="label">{windText(windView(wind), view.format)}</Text>
        ) : (
          <Text kind="label">
            {reading && !reading.ok ? reading.error : 'Tap where the wind comes from, and a speed.'}
          </Text>
        )}
        {wind && !hour && view.unlocked.lockedFrom < Infinity && (
          <Text kind="note">{DAY_LOCKED}</Text>
        )}
        <Disagreement hours={hours} />
        {hour && <StrongWindCaution hours={[hour]} />}
      </Column>
    </VerdictPanel>
  );
}
