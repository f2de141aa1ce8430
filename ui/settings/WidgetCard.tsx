/** Which stand the widgets show. */
import { useState } from 'react';
import { useAllStands } from '@/state/library';
import { changeSettings, useSetting } from '@/state/settings';
import { useFeature } from '@/state/tier';
import { useWidgetFailed, widgetStand } from '@/state/widgets';
import { Card, Heading, LinkRow } from '../components/Card';
import { ChoiceSheet } from '../components/ChoiceSheet';
import { Notice } from '../components/Notice';
import { Locked } from '../premium/Locks';
import { Text } from '../components/Text';

export function WidgetCard() {
  const stands = useAllStands();
  const chosen = widgetStand(stands, useSetting('widgetStandId'));
  const unlocked = useFeature('widgets');
  const failed = useWidgetFailed();
  const [choosing, setChoosing] = useState(false);
  return (
    <Card>
      <Heading icon="grid" title="Widgets" />
      {!unlocked && <Locked text="Widgets are premium." />}
      {unlocked && !chosen && <Text>Add a stand for the widgets to show.</Text>}
      {unlocked && chosen && (
        <LinkRow
          title={`Stand shown: ${chosen.stand.name}`}
          detail={chosen.spot.name}
          onPress={() => setChoosing(true)}
        />
      )}
      {failed && (
        <Notice text="The widgets could not be updated. The app tries again when it next opens." />
      )}
      {choosing && (
        <ChoiceSheet
          title="Stand shown"
          options={stands.map(({ spot, stand }) => ({
            value: stand.id,
            text: stand.name,
            detail: spot.name,
          }))}
          value={chosen?.stand.id}
          onChange={(widgetStandId) => changeSettings({ widgetStandId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
