/** The hunter dials or types the wind they feel. It applies as soon as it is a whole wind. */
import { useState } from 'react';
import { normalizeDeg } from '@/core/geo/angles';
import type { Stand } from '@/core/library/records';
import { editableText, readDegrees } from '@/core/forms/fields';
import { SPEED_UNITS } from '@/core/text/units';
import { airOf, readWindDraft, type WindDraft } from '@/core/wind/entered';
import { bestInWind } from '@/core/wind/verdict';
import { enterWind } from '@/state/enteredWind';
import type { SpotView } from '@/state/spotView';
import { Column, Row } from '../components/Box';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FIELD_ROW, Field } from '../components/Field';
import { Pills } from '../components/Pills';
import { Sheet } from '../components/Sheet';
import { ScentFacts } from '../stands/ScentFacts';
import { Text } from '../components/Text';
import { VerdictBadge } from './VerdictMark';
import { WindDial } from './WindDial';

/** Round figures near the middle of Beaufort 0, 2, 3 and 5, in each unit. */
const FEELS = [
  { text: 'Calm', kmh: 0, mph: 0, ms: 0, kn: 0 },
  { text: 'Light', kmh: 8, mph: 5, ms: 2, kn: 5 },
  { text: 'Breezy', kmh: 16, mph: 10, ms: 4, kn: 9 },
  { text: 'Strong', kmh: 32, mph: 20, ms: 9, kn: 18 },
];

interface Props {
  view: SpotView;
  /** The stands whose verdict to show. Of several, the best is shown. */
  stands: readonly Stand[];
  onClose: () => void;
}

export function EnterWindSheet({ view: { spot, format, entered }, stands, onClose }: Props) {
  const unit = SPEED_UNITS[format.windUnit];
  const [draft, setDraft] = useState<WindDraft>(() => {
    const speed = (kmh?: number | null) => (typeof kmh === 'number' ? editableText(kmh, unit) : '');
    return {
      direction: String(entered?.windFromDeg ?? ''),
      speed: speed(entered?.windSpeedKmh),
      gust: speed(entered?.gustKmh),
    };
  });
  const { wind, errors } = readWindDraft(draft, format);
  const change = (part: Partial<WindDraft>) => {
    const next = { ...draft, ...part };
    setDraft(next);
    // A half-typed "31" on the way to "315" must not outlive a field that ends up wrong.
    enterWind(spot, readWindDraft(next, format).wind);
  };
  const direction = readDegrees(draft.direction);
  const air = wind && airOf(wind);
  const best = air && bestInWind(air.wind, stands);
  const field = (name: keyof WindDraft) =>
    ({
      inRow: true,
      keypad: 'number',
      testID: `entered-${name}`,
      value: draft[name],
      error: errors[name],
      onChangeText: (text: string) => change({ [name]: text }),
    }) as const;
  const confirm = () => {
    enterWind(spot, wind);
    onClose();
  };

  return (
    <Sheet
      title="Enter the wind"
      onClose={onClose}
      footer={
        <Button tone="primary" onPress={wind && confirm}>
          Use this wind
        </Button>
      }
    >
      <Card>
        <Text kind="strong" center>
          The wind comes from
        </Text>
        <WindDial
          fromDeg={direction.ok ? normalizeDeg(direction.value) : null}
          onChange={(deg) => change({ direction: String(deg) })}
        />
        <>
          <Pills
            compact
            label="Speed by feel"
            options={FEELS.map((feel) => ({
              text: feel.text,
              value: String(feel[format.windUnit]),
            }))}
            value={draft.speed}
            onChange={(speed) => change({ speed })}
          />
          <Row wrap style={FIELD_ROW}>
            <Field label="From" unit="°" {...field('direction')} />
            <Field label="Speed" unit={unit.label} {...field('speed')} />
            <Field label="Gust" unit={unit.label} {...field('gust')} />
          </Row>
          <Column gap={8} aria-live="polite" style={{ minHeight: 112 }}>
            {best ? (
              <>
                <VerdictBadge verdict={best.verdict} display={format} name={best.stand.name} />
                <ScentFacts stand={best.stand} air={air} display={format} />
              </>
            ) : (
              <Text kind="note">
                Set a direction and a speed. The gust is optional. An entered wind holds for an
                hour.
              </Text>
            )}
          </Column>
        </>
      </Card>
    </Sheet>
  );
}
