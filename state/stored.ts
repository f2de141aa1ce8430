/** Everything that is kept on the device, as it stands in memory. `persistence.ts` saves it. */
import { create } from 'zustand';
import { NOTHING_STORED, type Stored, type StoredName } from '@/core/library/format';

export const useStored = create<Stored>(() => NOTHING_STORED);

export const getStored = () => useStored.getState();

/** Returns a function that stops listening. */
export const onStoredChange = (names: readonly StoredName[], listener: () => void) =>
  useStored.subscribe((now, before) => {
    if (names.some((name) => now[name] !== before[name])) listener();
  });
