/** Narrows a screen to one spot. With a single spot there is no filter to draw. */
import { useState } from 'react';
import type { Spot } from '@/core/library/records';
import { useSpots } from '@/state/library';
import { Button } from '../components/Button';
import { ChoiceSheet } from '../components/ChoiceSheet';
import { makeStyles } from '../components/makeStyles';

const ALL = { value: '', text: 'All spots' };

const useStyles = makeStyles(({ textScale }) => ({
  filter: { maxWidth: Math.max(148, 98 * textScale), paddingHorizontal: 14 },
}));

export function useSpotFilter() {
  const styles = useStyles();
  const all = useSpots();
  const [id, setId] = useState(ALL.value);
  const [open, setOpen] = useState(false);
  const only = all.find((spot) => spot.id === id);
  const spots: readonly Spot[] = only ? [only] : all;
  const name = only?.name ?? ALL.text;

  const filter = all.length > 1 && (
    <>
      <Button
        small
        lines={2}
        style={styles.filter}
        icon="pin"
        label={`Filter: ${name}`}
        onPress={() => setOpen(true)}
      >
        {name}
      </Button>
      {open && (
        <ChoiceSheet
          title="Show"
          options={[ALL, ...all.map((spot) => ({ value: spot.id, text: spot.name }))]}
          value={only?.id ?? ALL.value}
          onChange={setId}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
  return { spots, filter };
}
