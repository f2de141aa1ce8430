/** The spots that a wind is entered for. With a single spot there is nothing to choose. */
import { useState } from 'react';
import type { Spot } from '@/core/library/records';
import { useSpots } from '@/state/library';
import { SegmentedControl } from '../components/SegmentedControl';
import { Toggle } from '../components/Toggle';

const LONGEST_NAME = 14;

interface Props {
  spot: Spot;
  ids: readonly string[];
  onChange: (ids: readonly string[]) => void;
}

export function SpotPicker({ spot, ids, onChange }: Props) {
  const spots = useSpots();
  const [listing, setListing] = useState(false);
  if (spots.length < 2) return null;

  const onlyThis = ids.length === 1 && ids[0] === spot.id;
  const all = spots.every(({ id }) => ids.includes(id));
  const scope = listing || !(onlyThis || all) ? 'some' : all ? 'all' : 'this';
  const choose = (to: typeof scope) => {
    setListing(to === 'some');
    if (to !== 'some') onChange(to === 'all' ? spots.map(({ id }) => id) : [spot.id]);
  };
  return (
    <>
      <SegmentedControl
        label="At"
        options={[
          {
            value: 'this',
            text: 'This spot',
            detail: spot.name.length > LONGEST_NAME ? undefined : spot.name,
          },
          { value: 'all', text: 'All spots' },
          { value: 'some', text: 'Choose' },
        ]}
        value={scope}
        onChange={choose}
      />
      {scope === 'some' &&
        spots.map(({ id, name }) => (
          <Toggle
            key={id}
            title={name}
            on={ids.includes(id)}
            onChange={(on) => {
              setListing(true);
              onChange(on ? [...ids, id] : ids.filter((each) => each !== id));
            }}
          />
        ))}
    </>
  );
}
