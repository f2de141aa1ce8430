/** A form's draft, its Save bar, and the question before typed text is thrown away. */
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useDeferredValue, useEffect, useState } from 'react';
import type { FormErrors, FormResult } from '@/core/forms/form';
import { links } from '@/core/navigation/links';
import type { Access } from '@/core/tiers/access';
import { newId } from '@/state/device';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { goTo } from '../page/navigation';
import { FloatingBar } from '../page/Screen';
import { FULL_TEXT } from '../premium/Locks';
import { Dialog } from '../components/Sheet';

const NO_ERRORS: FormErrors = {};

export function useForm<Draft extends object>(
  storedId: string | undefined,
  firstDraft: () => Draft,
) {
  const navigation = useNavigation();
  const [id] = useState(() => storedId ?? newId());
  const [first] = useState(firstDraft);
  const [draft, setDraft] = useState(first);
  const [tried, setTried] = useState(false);
  const [full, setFull] = useState(false);
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ go: () => void } | null>(null);

  // Deferred, because arming the question redraws the whole navigator.
  const edited = useDeferredValue(JSON.stringify(draft) !== JSON.stringify(first));
  usePreventRemove(edited && !exit, ({ data }) => setHeldBack(data.action));
  useEffect(() => exit?.go(), [exit]);
  /** Leaves without the question, and once only however often it is tapped. */
  const leave = (go: () => void) => setExit((before) => before ?? { go });

  /** Errors show from the first Save on, and then follow the typing. */
  const errorsOf = (result: FormResult<unknown>): FormErrors =>
    tried && !result.ok ? result.errors : NO_ERRORS;

  function saveBar<T>(result: FormResult<T>, store: (value: T) => Access, done: () => void) {
    const save = () => {
      setTried(true);
      const room = result.ok && store(result.value);
      setFull(room === 'limitReached');
      if (room === 'allowed') leave(done);
      if (room === 'needsUpgrade') goTo(links.upgrade);
    };
    const wrong = Object.keys(errorsOf(result));
    return (
      <>
        {wrong.length > 0 && (
          <Notice role="alert" text={`Not saved. Check: ${wrong.join(', ')}.`} />
        )}
        {full && <Notice role="alert" text={FULL_TEXT} />}
        <FloatingBar>
          <Button tone="primary" testID="save" style={{ flex: 1 }} onPress={save}>
            Save
          </Button>
        </FloatingBar>
        {heldBack && !exit && (
          <Dialog
            title="Discard your changes?"
            text="What you have entered here is not saved."
            confirm="Discard"
            cancel="Keep editing"
            onConfirm={() => leave(() => navigation.dispatch(heldBack))}
            onClose={() => setHeldBack(null)}
          />
        )}
      </>
    );
  }

  const change = (part: Partial<Draft>) => setDraft((before) => ({ ...before, ...part }));
  return { id, draft, change, leave, errorsOf, saveBar };
}
