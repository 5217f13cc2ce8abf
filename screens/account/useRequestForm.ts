import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { ApiError } from '../../services/api';
import { messageOf } from '../../shared/api/failure';

/** A form that is sent to the server. A refusal shows beside the field that it names, or else as `problem`. */
export function useRequestForm<
  Typed extends FieldValues,
  Values extends FieldValues,
>(
  schema: ZodType<Values, Typed>,
  defaultValues: DefaultValues<Typed>,
  send: (values: Values) => Promise<unknown>,
) {
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: send,
    onError(error) {
      const named = Object.entries(
        error instanceof ApiError ? error.fields : {},
      ).filter(([name]) => name in form.getValues());
      named.forEach(([name, message]) =>
        form.setError(name as Path<Typed>, { message }, { shouldFocus: true }),
      );
      if (named.length === 0) {
        form.setError('root', { message: messageOf(error) });
      }
    },
  });
  const submit = form.handleSubmit(values => isPending || mutate(values));

  return {
    form,
    control: form.control,
    submit: () => submit(),
    busy: isPending,
    problem: form.formState.errors.root?.message,
  };
}
