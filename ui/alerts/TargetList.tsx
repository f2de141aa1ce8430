/** The spots or stands that one type of alert can be for. All and None act on those that the filter shows. */
import { useState } from 'react';
import { Row } from '../components/Box';
import { Button } from '../components/Button';
import { Toggle } from '../components/Toggle';
import { useSpotFilter } from '../spots/useSpotFilter';

const AT_A_TIME = 12;

export interface Target {
  id: string;
  name: string;
  /** A stand's. */
  spot?: { id: string; name: string };
}

interface Props {
  /** Of the type of alert. */
  name: string;
  targets: readonly Target[];
  chosen: ReadonlySet<string>;
  onChange: (chosen: ReadonlySet<string>) => void;
}

export function TargetList({ name, targets, chosen, onChange }: Props) {
  const { spots, filter } = useSpotFilter();
  const [count, setCount] = useState(AT_A_TIME);
  const listed = targets.filter(({ spot }) => !spot || spots.some(({ id }) => id === spot.id));

  function choose(some: readonly Target[], on: boolean) {
    const ids = new Set(some.map(({ id }) => id));
    onChange(new Set(on ? [...chosen, ...ids] : [...chosen].filter((id) => !ids.has(id))));
  }

  return (
    <>
      <Row wrap>
        <Button small label={`All for ${name}`} onPress={() => choose(listed, true)}>
          All
        </Button>
        <Button small label={`None for ${name}`} onPress={() => choose(listed, false)}>
          None
        </Button>
        {targets[0]?.spot && filter}
      </Row>
      {listed.slice(0, count).map((target) => (
        <Toggle
          key={target.id}
          title={target.name}
          detail={filter ? target.spot?.name : undefined}
          on={chosen.has(target.id)}
          onChange={(on) => choose([target], on)}
        />
      ))}
      {listed.length > count && (
        <Button
          onPress={() => setCount(count + AT_A_TIME)}
        >{`Show more of ${listed.length}`}</Button>
      )}
    </>
  );
}
