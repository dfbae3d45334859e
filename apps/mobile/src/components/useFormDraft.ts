import { useRoute } from 'expo-router';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

const drafts = new WeakMap<object, FieldValues>();

/** The gate unmounts the form when it shuts. What was typed waits for as long as the route does. */
export function useFormDraft<Values extends FieldValues>({
  getValues,
  reset,
}: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>) {
  const route = useRoute();
  useEffect(() => {
    const draft = drafts.get(route);
    if (draft) reset(draft as Values, { keepDefaultValues: true });
    return () => void drafts.set(route, getValues());
  }, [route, getValues, reset]);
}
