/** A form's Save button, with whatever must be said or asked before the form closes. */
import { useEffect, useEffectEvent, useState } from 'react';
import type { FormResult } from '@/core/forms/form';
import { links } from '@/core/navigation/links';
import type { Access } from '@/core/tiers/access';
import { Notice } from '../components/Notice';
import { Dialog } from '../components/Sheet';
import { goTo } from '../page/navigation';
import { ButtonBar } from '../page/Bars';
import { FULL_TEXT } from '../premium/Locks';
import type { FormControls } from './useForm';
import type { PlaceInput } from './usePlaceInput';

interface Props<T> {
  form: FormControls;
  result: FormResult<T>;
  /** Save waits while one of these is finding the device's position. */
  places: PlaceInput[];
  /** Must be confirmed before the form is saved. */
  question?: { title: string; text: string; confirm: string };
  onSave: (value: T) => Access;
  onSaved: () => void;
}

export function SaveBar<T>({ form, result, places, question, onSave, onSaved }: Props<T>) {
  const [step, setStep] = useState<'editing' | 'waiting' | 'noFix' | 'asking' | 'full'>('editing');
  const locating = places.some((place) => place.locating);
  const locationError = places.find((place) => place.locationError)?.locationError;

  function store() {
    const access = result.ok && onSave(result.value);
    setStep(access === 'limitReached' ? 'full' : 'editing');
    if (access === 'allowed') form.leave(onSaved);
    if (access === 'needsUpgrade') goTo(links.upgrade);
  }

  function save() {
    if (locating) return setStep('waiting');
    form.showErrors();
    return result.ok && question ? setStep('asking') : store();
  }

  const resume = useEffectEvent(() => {
    if (step !== 'waiting') return;
    if (locationError || form.discard) setStep('noFix');
    else save();
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- `result` holds the fix only after a render
  useEffect(() => void (locating || resume()), [locating]);

  const wrong = Object.keys(form.errorsOf(result));
  return (
    <>
      {wrong.length > 0 && <Notice role="alert" text={`Not saved. Check: ${wrong.join(', ')}.`} />}
      {step === 'noFix' && !!locationError && (
        <Notice role="alert" text="Not saved. Your position was not found." />
      )}
      {step === 'full' && <Notice role="alert" text={FULL_TEXT} />}
      <ButtonBar testID="save" onPress={save}>
        {step === 'waiting' ? 'Waiting for your position…' : 'Save'}
      </ButtonBar>
      {step === 'asking' && question && (
        <Dialog
          {...question}
          cancel="Keep editing"
          onConfirm={store}
          onClose={() => setStep((now) => (now === 'asking' ? 'editing' : now))}
        />
      )}
      {form.discard && !form.isLeaving && (
        <Dialog
          title="Discard your changes?"
          text="What you have entered here is not saved."
          confirm="Discard"
          cancel="Keep editing"
          {...form.discard}
        />
      )}
    </>
  );
}
