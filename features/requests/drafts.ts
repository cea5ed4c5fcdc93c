import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import { owner$ } from '@/lib/data';

const drafts = new Map<string, FieldValues>();
owner$.onChange(() => drafts.clear());

/** A form that can be left and found again as it was, until the app is closed or signed out of. */
export function useDraftForm<Values extends FieldValues, Output>(
  key: string,
  blank: Values,
  resolver: Resolver<Values, unknown, Output>,
): { form: UseFormReturn<Values, unknown, Output>; discard: () => void } {
  const form = useForm({
    resolver,
    defaultValues: (drafts.get(key) ?? blank) as DefaultValues<Values>,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => drafts.set(key, values) }),
    [subscribe, key],
  );

  function discard(): void {
    form.reset(blank);
    drafts.delete(key);
  }
  return { form, discard };
}
