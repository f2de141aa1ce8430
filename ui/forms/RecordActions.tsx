/** Copying a record's coordinates, and deleting it. Both stay open to a read-only record. */
import { useState } from 'react';
import { coordinatesText } from '@/core/geo/coordinates';
import { links } from '@/core/navigation/links';
import type { Spot, Stand } from '@/core/library/records';
import { copyText } from '@/state/device';
import { deleteRecord } from '@/state/library';
import { Button } from '../components/Button';
import { Card, LinkRow } from '../components/Card';
import { returnTo } from '../page/navigation';
import { Dialog } from '../components/Sheet';

interface Props {
  record: Spot | Stand;
  /** Lets a form step out of the way first. */
  leave?: (go: () => void) => void;
}

export function RecordActions({ record, leave }: Props) {
  const [copied, setCopied] = useState<boolean>();
  const [asking, setAsking] = useState(false);
  const isStand = 'spotId' in record;
  const coordinates = coordinatesText(record);
  const remove = () => {
    returnTo(isStand ? links.spot(record.spotId) : links.home);
    deleteRecord(record.id);
  };
  return (
    <Card>
      <LinkRow
        icon="copy"
        title={copied === undefined ? 'Copy coordinates' : copied ? 'Copied' : 'Could not copy'}
        detail={coordinates}
        onPress={() => copyText(coordinates).then(setCopied)}
      />
      <Button tone="danger" icon="trash" onPress={() => setAsking(true)}>
        {isStand ? 'Delete stand' : 'Delete spot'}
      </Button>
      {asking && (
        <Dialog
          title={isStand ? 'Delete this stand?' : 'Delete this spot?'}
          text={`${record.name} goes for good, with its ${isStand ? 'alerts' : 'stands, alerts and forecast'}.`}
          confirm="Delete"
          cancel="Cancel"
          onConfirm={leave ? () => leave(remove) : remove}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
