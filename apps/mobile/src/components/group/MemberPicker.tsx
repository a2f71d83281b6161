import type { GroupInFull } from "@kratje/client/queries/groups";
import { dotted } from "@kratje/rules/display/dotted";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAttempt } from "@/hooks/use-attempt";
import { useBeerSearch } from "@/hooks/use-beer-search";
import { useMembership } from "@/hooks/use-membership";
import { goBack } from "@/lib/go-back";
import { BOTTLE_ICON } from "@/styles/icons";
import { ActionButton } from "../ActionButton";
import { BeerRow } from "../beer/BeerRow";
import { NoMatches } from "../lists/NoMatches";
import { RowList } from "../RowList";
import { Screen } from "../Screen";
import { SearchBox } from "../SearchBox";
import { Signpost } from "../Signpost";
import { Strip } from "../Strip";

/** Each tick is saved at once, so leaving this screen loses nothing. */
export function MemberPicker({ group, beerIds }: GroupInFull): ReactNode {
  const { t } = useTranslation();
  const setMembership = useMembership();
  const { run } = useAttempt({ asNotice: true });
  const [typed, setTyped] = useState("");
  const search = useBeerSearch(typed);
  const members = useMemo(() => new Set(beerIds), [beerIds]);

  const noBeers = (
    <Signpost icon={BOTTLE_ICON} title={t("groups.noBeers")} text={t("groups.noBeersAdvice")}>
      <ActionButton
        tone="side"
        icon="barcode-scan"
        label={t("lists.scanBottle")}
        onPress={() => router.navigate("/scan")}
      />
    </Signpost>
  );

  return (
    <Screen
      title={t("groups.addBeers")}
      footer={<ActionButton label={t("common.finished")} onPress={goBack} />}
    >
      <SearchBox label={t("lists.search")} value={typed} onChange={setTyped} />
      <Strip text={dotted(group.name, t("common.beers", { count: members.size }))} />
      <RowList
        rows={search.rows}
        subject={search.query}
        empty={<NoMatches search={search} unsearched={noBeers} />}
        renderRow={(beer) => (
          <BeerRow
            beer={beer}
            withList
            choice={{ role: "checkbox", checked: members.has(beer.id) }}
            onPress={() => run(() => setMembership(group.id, [beer.id], !members.has(beer.id)))}
          />
        )}
      />
    </Screen>
  );
}
