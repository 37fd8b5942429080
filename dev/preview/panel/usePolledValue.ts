import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 2000;

/** Callers memoise `getValue`. While it rejects, the last value stays. */
export function usePolledValue<Value>(getValue: () => Promise<Value>, initialValue: Value): Value {
  const [value, setValue] = useState(initialValue);
  useEffect(() => {
    const refreshValue = (): void => void getValue().then(setValue, () => {});
    refreshValue();
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getValue]);
  return value;
}
