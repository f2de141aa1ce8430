/** A row that leaves the app, and says what to do instead when the other app does not open. */
import { useState } from 'react';
import { LinkRow } from '../components/Card';

interface Props {
  title: string;
  detail?: string;
  open: () => Promise<unknown>;
  failure: string;
}

export function ExternalRow({ title, detail, open, failure }: Props) {
  const [failed, setFailed] = useState(false);
  const onPress = () => {
    setFailed(false);
    open().catch(() => setFailed(true));
  };
  return <LinkRow icon="link" title={title} detail={failed ? failure : detail} onPress={onPress} />;
}
