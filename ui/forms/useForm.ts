/** A form's draft, and the guard that keeps typed text from being thrown away unasked. */
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useDeferredValue, useEffect, useState } from 'react';
import type { FormErrors, FormResult } from '@/core/forms/form';
import { newId } from '@/state/device';

export function useForm<Draft extends object>(
  storedId: string | undefined,
  firstDraft: () => Draft,
) {
  const navigation = useNavigation();
  const [id] = useState(() => storedId ?? newId());
  const [first] = useState(firstDraft);
  const [draft, setDraft] = useState(first);
  const [tried, setTried] = useState(false);
  const [blocked, setBlocked] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ go: () => void } | null>(null);

  // Deferred, because arming the guard redraws the whole navigator.
  const edited = useDeferredValue(JSON.stringify(draft) !== JSON.stringify(first));
  usePreventRemove(edited && !exit, ({ data }) => setBlocked(data.action));
  useEffect(() => exit?.go(), [exit]);
  /** Leaves without the question, and once only however often it is tapped. */
  const leave = (go: () => void) => setExit((before) => before ?? { go });

  return {
    id,
    draft,
    leave,
    change: (part: Partial<Draft>) => setDraft((before) => ({ ...before, ...part })),
    /** Errors show from the first Save on, and then follow the typing. */
    errorsOf: (result: FormResult<unknown>): FormErrors =>
      tried && !result.ok ? result.errors : {},
    showErrors: () => setTried(true),
    isLeaving: exit !== null,
    /** The two answers, while the guard holds back a way out of the form. */
    discard: blocked && {
      onConfirm: () => leave(() => navigation.dispatch(blocked)),
      onClose: () => setBlocked(null),
    },
  };
}

export type FormControls = ReturnType<typeof useForm>;
