import { useEffect, useEffectEvent } from 'react';

/** Calls `onValid` with a form's values whenever they change and are valid. */
export function useOnValidValues<Values>(
  values: Values | null,
  onValid: (values: Values) => void,
): void {
  const handleValues = useEffectEvent(onValid);
  useEffect(() => {
    if (values !== null) handleValues(values);
  }, [values]);
}
