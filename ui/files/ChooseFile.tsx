/** The first step of Import stands: the file, or why it cannot be used. */
import { useState } from 'react';
import type { WaypointFile } from '@/core/files/waypoints';
import { links } from '@/core/navigation/links';
import { chooseWaypointFile, usePlanContext } from '@/state/files';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { ButtonBar } from '../page/Bars';
import { Screen } from '../page/Screen';
import { Allowance, TITLE } from './ImportParts';

export function ChooseFile({ onRead }: { onRead: (file: WaypointFile) => void }) {
  const context = usePlanContext();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function choose() {
    setBusy(true);
    setError(null);
    const read = await chooseWaypointFile();
    setBusy(false);
    if (read?.ok) onRead(read.value);
    else if (read) setError(read.error);
  }

  return (
    <Screen
      title={TITLE}
      parent={links.home}
      aside={<Allowance context={context} />}
      footer={
        <ButtonBar testID="choose-file" onPress={busy ? null : choose}>
          {busy ? 'Reading the file…' : 'Choose a file'}
        </ButtonBar>
      }
    >
      {!!error && <Notice role="alert" text={error} />}
      <Card>
        <Text kind="strong">Export your waypoints from your map app as GPX, KML or KMZ.</Text>
        <Text>Choose that file, tick your stands, and tap the good winds for each.</Text>
        <Text kind="note">
          A file from Stand Wind brings its winds, lanes and rings with it. The file is read on this
          device.
        </Text>
      </Card>
    </Screen>
  );
}
