import { type Batch, LIMITS } from "@kratje/schemas";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNotify } from "@/contexts/notice-context";
import { useBeerSearch } from "@/hooks/use-beer-search";
import { useBeer } from "@/hooks/use-collection";
import { BOTTLE_ICON } from "@/styles/icons";
import { SPACE } from "@/styles/theme";
import { BottlesSheet } from "../batch/BottlesSheet";
import { BeerRow } from "../beer/BeerRow";
import { NoMatches } from "../lists/NoMatches";
import { RowList } from "../RowList";
import { SearchBox } from "../SearchBox";
import { Signpost } from "../Signpost";
import { type Picked, toItems } from "./picked";
import { TradeItems } from "./TradeItems";

export function BottlePicker({
  picked,
  onChange,
}: {
  picked: Picked[];
  onChange(picked: Picked[]): void;
}): ReactNode {
  const { t } = useTranslation();
  const notify = useNotify();
  const [typed, setTyped] = useState("");
  const [beerId, setBeerId] = useState<string | null>(null);
  const chosen = useBeer(beerId).data;
  const search = useBeerSearch(typed);
  const inStock = useMemo(
    () => search.rows.filter(({ list, bottles }) => list === "stock" && bottles > 0),
    [search.rows],
  );

  async function pick(batch: Batch, quantity: number): Promise<void> {
    const others = picked.filter((other) => other.batch.id !== batch.id);
    if (others.length >= LIMITS.tradeItems)
      notify({ text: t("trade.tooMany", { max: LIMITS.tradeItems }) });
    else if (chosen) onChange([...others, { beer: chosen.beer, batch, quantity }]);
    setBeerId(null);
    setTyped("");
  }

  const noStock = (
    <Signpost icon={BOTTLE_ICON} title={t("trade.noStock")} text={t("trade.noStockAdvice")} />
  );

  return (
    <>
      <SearchBox label={t("trade.search")} value={typed} onChange={setTyped} />
      <RowList
        rows={inStock}
        subject={`${search.query} ${picked.length}`}
        empty={<NoMatches search={search} unsearched={noStock} />}
        renderRow={(beer) => <BeerRow beer={beer} onPress={() => setBeerId(beer.id)} />}
        ListHeaderComponent={
          <View style={picked.length > 0 && styles.picked}>
            <TradeItems
              title={t("trade.youGive")}
              items={toItems(picked)}
              onRemove={(index) => onChange(picked.filter((_, other) => other !== index))}
            />
          </View>
        }
      />
      {chosen && (
        <BottlesSheet
          title={t("trade.howMany")}
          beer={chosen.beer}
          batches={chosen.batches.filter((batch) => batch.count > 0)}
          most={(batch) => batch.count}
          confirmLabel={(count) => t("trade.give", { count })}
          onConfirm={pick}
          onClose={() => setBeerId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ picked: { padding: SPACE } });
