/** Calls `computeValue` once for each key. The cache is never evicted. */
export const memoizeByKey = <Key, Value>(computeValue: (key: Key) => Value): ((key: Key) => Value) => {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(key));
    return valuesByKey.get(key) as Value;
  };
};
