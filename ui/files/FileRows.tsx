/** The rows of Settings that move stands to and from files. */
import { useState } from 'react';
import { countText } from '@/core/files/words';
import { links } from '@/core/navigation/links';
import { exportGpx } from '@/state/files';
import { useAllStands } from '@/state/library';
import { LinkRow } from '../components/Card';
import { Notice } from '../components/Notice';
import { goTo } from '../page/navigation';

export function FileRows() {
  const { length } = useAllStands();
  // Android refuses a second share while one is open, so the row waits for the first.
  const [state, setState] = useState<'ready' | 'sharing' | 'failed'>('ready');
  const share = () => {
    setState('sharing');
    exportGpx().then(
      () => setState('ready'),
      () => setState('failed'),
    );
  };
  return (
    <>
      <LinkRow
        icon="import"
        title="Import stands"
        detail="From a GPX, KML or KMZ file"
        onPress={() => goTo(links.import)}
      />
      <LinkRow
        icon="share"
        title="Export GPX"
        testID="export-gpx"
        detail={
          length
            ? `${countText(length, 'stand')}, with winds, lanes and rings`
            : 'There are no stands to export yet'
        }
        onPress={length && state !== 'sharing' ? share : null}
      />
      {state === 'failed' && (
        <Notice
          role="alert"
          text="The file could not be shared. Free some storage and try again."
        />
      )}
    </>
  );
}
