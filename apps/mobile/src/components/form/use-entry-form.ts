import { createFormHook, revalidateLogic, useStore } from "@tanstack/react-form";
import { useRef, useState } from "react";
import type { z } from "zod";
import { useAttempt } from "@/hooks/use-attempt";
import { ChoiceEntry } from "./ChoiceEntry";
import { CountEntry } from "./CountEntry";
import { CurrencyEntry } from "./CurrencyEntry";
import { DayEntry } from "./DayEntry";
import { fieldContext, formContext } from "./entry-context";
import { TextEntry } from "./TextEntry";

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { ChoiceEntry, CountEntry, CurrencyEntry, DayEntry, TextEntry },
  formComponents: {},
});

export interface Submission {
  submit(): void;
  busy: boolean;
  invalid: boolean;
  failure: string | null;
  /** Whether anything differs from how the form opened. */
  edited: boolean;
  /** A finished form saves nothing more, and can be left without a question. */
  isFinished(): boolean;
  finish(): void;
}

interface Options<Texts, Values, Result> {
  initial: Texts;
  schema: z.ZodType<Values, Texts>;
  save(values: Values): Promise<Result> | Result;
  /** Without this, the form is emptied for another entry. */
  onSaved?(result: Result): void;
}

/** A form that checks its texts, saves them once, and keeps them if saving fails. */
export function useEntryForm<Texts, Values, Result>(options: Options<Texts, Values, Result>) {
  const [initial] = useState(options.initial);
  const finished = useRef(false);
  const { run, busy, failure } = useAttempt();

  const form = useAppForm({
    defaultValues: initial,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: options.schema },
    onSubmit: ({ value, formApi }) =>
      run(async () => {
        if (finished.current) return;
        const result = await options.save(options.schema.parse(value));
        if (!options.onSaved) return formApi.reset();
        finished.current = true;
        options.onSaved(result);
      }),
  });

  const submission: Submission = {
    submit: () => void form.handleSubmit(),
    busy,
    failure,
    invalid: useStore(form.store, (state) => !state.isValid),
    edited: useStore(form.store, (state) => !state.isDefaultValue),
    isFinished: () => finished.current,
    finish: () => void (finished.current = true),
  };
  return { form, submission };
}
