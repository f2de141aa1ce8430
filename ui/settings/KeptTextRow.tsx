/** The way to get out stored text that could not be read. It shows only when there is some. */
import { useState } from 'react';
import { shareKeptText, useHasKeptText } from '@/state/keptAside';
import { Divider, LinkRow } from '../components/Card';
import { Notice } from '../components/Notice';

export function KeptTextRow() {
  const [failed, setFailed] = useState(false);
  if (!useHasKeptText()) return null;
  const share = () =>
    shareKeptText().then(
      () => setFailed(false),
      () => setFailed(true),
    );
  return (
    <>
      <Divider />
      <LinkRow
        icon="share"
        title="Share kept-aside data"
        detail="What the app could not read, as a file. It may hold your stands' positions."
        onPress={share}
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
