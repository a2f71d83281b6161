import { createFormHookContexts } from "@tanstack/react-form";

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

interface Entry<T> {
  value: T;
  problem: string | undefined;
  change(value: T): void;
}

/** The form field that an entry component stands for. */
export function useEntry<T = string>(): Entry<T> {
  const field = useFieldContext<T>();
  const [issue] = field.state.meta.errors as { message: string }[];
  return {
    value: field.state.value,
    problem: issue?.message,
    change: (value) => field.handleChange(value),
  };
}
