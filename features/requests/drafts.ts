import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';

import type { ChosenFile } from '@/features/attachments';
import { draftOf } from '@/lib/data';
import { isRefusal, Refusal } from '@domain/refusal';

/** A chosen file's address does not outlive the app. */
export const droppedFilesSchema = z.unknown().transform((): ChosenFile[] => []);

interface DraftFormOptions<Values extends FieldValues, Output> {
  name: string;
  blank: Values;
  /** Reads the values back after a restart, however unfinished they are. */
  restoredSchema: z.ZodType<NoInfer<Values>>;
  resolver: Resolver<Values, unknown, Output>;
}

interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /**
   * The draft keeps the idempotency key of its first try, so after a lost reply it is not doubled
   * even from a screen that was opened afresh.
   */
  sendOnce: <Result>(newKey: string, write: (key: string) => Promise<Result>) => Promise<Result>;
  discard: () => void;
}

/** A form that can be left and found again as it was. */
export function useDraftForm<Values extends FieldValues, Output>({
  name,
  blank,
  restoredSchema,
  resolver,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const draft = draftOf(
    `request.${name}`,
    z.object({ values: restoredSchema, key: z.guid().nullable() }),
  );
  const form = useForm({
    resolver,
    defaultValues: (draft.read()?.values ?? blank) as DefaultValues<Values>,
  });

  function keep(key: string | null): void {
    draft.write({ values: cloneDeep(form.getValues()), key });
  }

  const onEdit = useEffectEvent(() => {
    if (isEqual(form.getValues(), blank)) draft.discard();
    else keep(draft.read()?.key ?? null);
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && onEdit(),
      }),
    [subscribe],
  );

  return {
    form,
    async sendOnce(newKey, write) {
      const key = draft.read()?.key ?? newKey;
      keep(key);
      try {
        return await write(key);
      } catch (error) {
        if (!isRefusal(error, 'key_reused')) throw error;
        keep(null);
        throw new Refusal(409, 'draft_already_sent');
      }
    },
    discard() {
      form.reset(blank);
      draft.discard();
    },
  };
}
