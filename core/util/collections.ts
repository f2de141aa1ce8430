/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits a list wherever an item does not continue from the one before it. */
export function runsOf<T>(
  items: readonly T[],
  continues: (before: T, item: T) => boolean,
): Run<T>[] {
  const runs: Run<T>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continues(run.last, item)) {
      run.items.push(item);
      run.last = item;
    } else runs.push({ items: [item], first: item, last: item });
  }
  return runs;
}

export interface Run<T> {
  items: T[];
  first: T;
  last: T;
}

export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Computes once per object. Records are immutable, so identity is a safe key. */
export function memoizeWeak<K extends object, V>(compute: (key: K) => V): (key: K) => V {
  const known = new WeakMap<K, V>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}

/** Computes once per key, forgetting the oldest beyond `size` so that memory stays flat. */
export function memoizeBounded<K, V>(size: number, compute: (key: K) => V): (key: K) => V {
  const known = new Map<K, V>();
  return (key) => {
    if (!known.has(key)) {
      const [oldest] = known.keys();
      if (known.size >= size && oldest !== undefined) known.delete(oldest);
      known.set(key, compute(key));
    }
    return known.get(key) as V;
  };
}
