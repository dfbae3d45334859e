import { useRoute } from 'expo-router';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { FormValues } from './values';

const drafts = new WeakMap<object, FormValues>();

/** The gate unmounts the form when it shuts. What was typed waits for as long as the route does. */
export function useDraft({ getValues, reset }: UseFormReturn<FormValues>) {
  const route = useRoute();
  useEffect(() => {
    const draft = drafts.get(route);
    if (draft) reset(draft, { keepDefaultValues: true });
    return () => void drafts.set(route, getValues());
  }, [route, getValues, reset]);
}
