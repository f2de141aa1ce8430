/** The rows of Settings that move stands to and from files. */
import { useState } from 'react';
import { exportGpx } from '@/state/files';
import { useAllStands } from '@/state/library';
import { LinkRow } from '../components/Card';
import { Notice } from '../components/Notice';

export function FileRows() {
  const { length } = useAllStands();
  const [failed, setFailed] = useState(false);
  const share = () =>
    exportGpx().then(
      () => setFailed(false),
      () => setFailed(true),
    );
  return (
    <>
      <LinkRow
        icon="share"
        title="Export GPX"
        testID="export-gpx"
        detail={
          length
            ? `${length} ${length === 1 ? 'stand' : 'stands'} as waypoints`
            : 'There are no stands to export yet'
        }
        onPress={length ? share : null}
      />
      {failed && (
        <Notice
          role="alert"
          text="The file could not be shared. Free some storage and try again."
        />
      )}
    </>
  );
}
