import { readWhole } from "@kratje/rules/numbers";
import type { Batch, Beer } from "@kratje/schemas";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAttempt } from "@/hooks/use-attempt";
import { ActionButton } from "../ActionButton";
import { Counter } from "../Counter";
import { GuardedSheet } from "../form/GuardedSheet";
import { Problem } from "../Problem";
import { BatchChoice } from "./BatchChoice";

export interface BottlesSheetProps {
  beer: Beer;
  batches: Batch[];
  /** The batch to start with, if not the first. */
  batchId?: string;
  /** Called after `onClose` if bottles were really moved. */
  onDone?(): void;
  onClose(): void;
}

interface Props extends PropsWithChildren<Omit<BottlesSheetProps, "onDone">> {
  title: string;
  edited?: boolean;
  most(batch: Batch): number;
  confirmLabel(count: number): string;
  onConfirm(batch: Batch, quantity: number): Promise<void>;
}

/** Asks for a batch and a number of bottles. */
export function BottlesSheet({ beer, batches, title, most, children, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { run, failure } = useAttempt();
  const [chosenId, setChosenId] = useState(props.batchId ?? batches[0]?.id);
  const [typed, setTyped] = useState("1");

  const batch = batches.find(({ id }) => id === chosenId);
  const max = batch ? most(batch) : 0;
  const quantity = readWhole(typed) ?? 0;
  const possible = quantity >= 1 && quantity <= max;

  function choose(next: Batch): void {
    setChosenId(next.id);
    if (quantity > most(next)) setTyped(String(most(next)));
  }

  return (
    <GuardedSheet
      edited={props.edited}
      title={title}
      subtitle={beer.name}
      onClose={props.onClose}
      footer={
        <>
          <View style={styles.quantity}>
            <Counter
              label={t("batch.quantity")}
              min={1}
              max={max}
              value={typed}
              onChange={setTyped}
            />
            <Problem>
              {!batch
                ? t("batch.gone")
                : possible || typed === ""
                  ? failure
                  : t("form.wholeNumber", { min: 1, max })}
            </Problem>
          </View>
          <ActionButton
            label={possible ? props.confirmLabel(quantity) : title}
            disabled={!possible}
            onPress={() => batch && run(() => props.onConfirm(batch, quantity))}
          />
        </>
      }
    >
      <BatchChoice batches={batches} list={beer.list} chosen={batch} onChoose={choose} />
      {children}
    </GuardedSheet>
  );
}

const styles = StyleSheet.create({ quantity: { alignItems: "center", gap: 6, marginBottom: 8 } });
