/** Import stands: choose a file, tick its waypoints, then give each its good winds. */
import { useState } from 'react';
import type { Addition } from '@/core/files/plan';
import type { WaypointFile } from '@/core/files/waypoints';
import { links } from '@/core/navigation/links';
import { goTo, returnTo } from '../page/navigation';
import { ChooseFile } from './ChooseFile';
import { WaypointList } from './WaypointList';
import { WindPass } from './WindPass';

interface Progress {
  saved: Addition[];
  waiting: Addition[];
  done: number;
}

/** Leaves by way of home, so that Back never returns to the import or to Settings. */
function showVerdicts(saved: Addition[]) {
  const [spotId, other] = new Set(saved.map(({ spot }) => spot.id));
  returnTo(links.home);
  if (spotId && !other) goTo(links.spot(spotId));
}

export function ImportScreen() {
  const [file, setFile] = useState<WaypointFile | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);

  function advance(next: Progress) {
    if (next.done < next.waiting.length) setProgress(next);
    else if (next.saved.length) showVerdicts(next.saved);
    else setProgress(null);
  }

  if (!file) return <ChooseFile onRead={setFile} />;
  const addition = progress?.waiting[progress.done];
  if (!progress || !addition)
    return (
      <WaypointList
        file={file}
        onChooseAnother={() => setFile(null)}
        onStart={(started) => advance({ ...started, done: 0 })}
      />
    );

  const { saved, waiting, done } = progress;
  return (
    <WindPass
      key={addition.stand.id}
      addition={addition}
      number={done + 1}
      total={waiting.length}
      onSaved={() => advance({ waiting, saved: [...saved, addition], done: done + 1 })}
      onSkip={() => advance({ waiting, saved, done: done + 1 })}
    />
  );
}
