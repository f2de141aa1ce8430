/** The rows of Settings that move data to and from files. */
import { useState } from 'react';
import { countText } from '@/core/files/words';
import { links } from '@/core/navigation/links';
import { exportGpx } from '@/state/files';
import { shareKeptText, useHasKeptText } from '@/state/keptAside';
import { useAllStands } from '@/state/library';
import { Divider, LinkRow, type LinkRowProps } from '../components/Card';
import { Notice } from '../components/Notice';
import { goTo } from '../page/navigation';

const NOT_SHARED = 'The file could not be shared. Free some storage and try again.';

export const ImportRow = ({ onPress }: { onPress: () => void }) => (
  <LinkRow
    icon="import"
    title="Import stands"
    detail="From a GPX, KML or KMZ file"
    onPress={onPress}
  />
);

interface ShareProps extends Pick<LinkRowProps, 'title' | 'detail' | 'testID'> {
  share: (() => Promise<void>) | null;
}

function ShareRow({ share, ...row }: ShareProps) {
  // Android refuses a second share while one is open, so the row waits for the first.
  const [state, setState] = useState<'ready' | 'sharing' | 'failed'>('ready');
  const start = () => {
    setState('sharing');
    share?.().then(
      () => setState('ready'),
      () => setState('failed'),
    );
  };
  return (
    <>
      <LinkRow {...row} icon="share" onPress={share && state !== 'sharing' ? start : null} />
      {state === 'failed' && <Notice role="alert" text={NOT_SHARED} />}
    </>
  );
}

export function FileRows() {
  const { length } = useAllStands();
  const hasKeptText = useHasKeptText();
  const contents = `${countText(length, 'stand')}, with winds, lanes and rings`;
  return (
    <>
      <ImportRow onPress={() => goTo(links.import)} />
      <ShareRow
        title="Export GPX"
        testID="export-gpx"
        detail={length ? contents : 'There are no stands to export yet'}
        share={length ? exportGpx : null}
      />
      {hasKeptText && <Divider />}
      {hasKeptText && (
        <ShareRow
          title="Share kept-aside data"
          detail="What the app could not read, as a file. It may hold your stands' positions."
          share={shareKeptText}
        />
      )}
    </>
  );
}
