import {useEffect} from 'react';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {readDraft, saveDraft} from '../../api/drafts';

/** A form checked by the same schema as its route. */
export const useSchemaForm = <Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) =>
  useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues,
  });

/** The same, with whatever is typed kept on the phone until `discardDraft`. */
export const useDraftForm = <Typed extends FieldValues, Parsed>(
  name: string,
  schema: z.ZodType<Parsed, Typed>,
  blank: NoInfer<DefaultValues<Typed>>,
) => {
  const form = useSchemaForm(schema, {...blank, ...readDraft(name)});
  const {subscribe, reset} = form;

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => saveDraft(name, values),
      }),
    [subscribe, name],
  );

  const discardDraft = () => {
    reset(blank);
    saveDraft(name, null);
  };
  return {...form, discardDraft};
};
