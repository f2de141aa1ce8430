/** The last step of Import stands, once for each: tap the good winds, and Next saves it. */
import { useState } from 'react';
import type { Addition } from '@/core/files/plan';
import { readName } from '@/core/forms/fields';
import type { Sector } from '@/core/library/records';
import { links } from '@/core/navigation/links';
import type { Access } from '@/core/tiers/access';
import { goodWindLines, togglePoint } from '@/core/wind/sectors';
import { saveAddition } from '@/state/files';
import { Column } from '../components/Box';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Field } from '../components/Field';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { ButtonBar } from '../page/Bars';
import { Screen } from '../page/Screen';
import { FULL_TEXT, Locked } from '../premium/Locks';
import { SectorRose } from '../wind/SectorRose';

interface Props {
  addition: Addition;
  number: number;
  total: number;
  onSaved: () => void;
  onSkip: () => void;
}

export function WindPass({ addition, number, total, onSaved, onSkip }: Props) {
  const { stand, spot, waypoint } = addition;
  const [goodSectors, setSectors] = useState<Sector[]>([]);
  const [typedName, setTypedName] = useState(stand.name);
  const [access, setAccess] = useState<Access>('allowed');
  const name = readName(typedName);

  function save(named: string) {
    const answer = saveAddition({ ...addition, stand: { ...stand, name: named, goodSectors } });
    if (answer === 'allowed') onSaved();
    else setAccess(answer);
  }

  return (
    <Screen
      title={`Stand ${number} of ${total}`}
      parent={links.home}
      // Not in the bar, where a doubled tap on Import would land on it.
      actions={<Button onPress={onSkip}>Skip</Button>}
      footer={
        <ButtonBar
          testID="next-stand"
          onPress={name.ok && goodSectors.length ? () => save(name.value) : null}
        >
          {number < total ? 'Next' : 'Finish'}
        </ButtonBar>
      }
      aside={
        <Notice
          calm
          text="Each stand is saved as you finish it. Add lanes and an approach start later, in Edit Stand."
        />
      }
    >
      {access === 'needsUpgrade' && <Locked text="Not saved. This stand needs premium." />}
      {access === 'limitReached' && <Notice role="alert" text={`Not saved. ${FULL_TEXT}`} />}
      <Column aria-live="polite">
        {waypoint.nameNote ? (
          <Field
            label="Name"
            testID="name"
            value={typedName}
            error={name.ok ? undefined : name.error}
            onChangeText={setTypedName}
          />
        ) : (
          <Text kind="heading" role="heading" aria-level={2}>
            {stand.name}
          </Text>
        )}
        {!!waypoint.nameNote && <Text kind="note">{waypoint.nameNote}</Text>}
        <Text kind="note">{`Spot: ${spot.name}`}</Text>
      </Column>
      <Card>
        <Text kind="strong" center>
          Tap where good winds come from
        </Text>
        <SectorRose
          sectors={goodSectors}
          onToggle={(deg) => setSectors(togglePoint(goodSectors, deg))}
          onDrag={(index, sector) => setSectors(goodSectors.with(index, sector))}
        />
        <Text center aria-live="polite">
          {goodWindLines(goodSectors).join(' ')}
        </Text>
      </Card>
    </Screen>
  );
}
