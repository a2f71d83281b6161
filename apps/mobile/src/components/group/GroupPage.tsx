import { removeFromGroup } from "@kratje/client/edits/groups";
import type { GroupInFull } from "@kratje/client/queries/groups";
import type { ListedBeer } from "@kratje/rules/listing";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useOverlays } from "@/contexts/overlay-context";
import { useUndoable } from "@/hooks/use-undoable";
import { useKratjeSelector } from "@/store";
import { selectBeers } from "@/store/listing";
import { ActionButton } from "../ActionButton";
import { BeerRow } from "../beer/BeerRow";
import { FloatingButton } from "../FloatingButton";
import { IconAction } from "../IconAction";
import { RowList } from "../RowList";
import { Screen } from "../Screen";
import { Signpost } from "../Signpost";
import { Strip } from "../Strip";
import { Waiting } from "../Waiting";
import { GroupMenu } from "./GroupMenu";

export function GroupPage({ group, beerIds }: GroupInFull): ReactNode {
  const { t } = useTranslation();
  const undoably = useUndoable();
  const { absorbTaps } = useOverlays();
  const beers = useKratjeSelector(selectBeers);
  const members = useMemo(() => {
    const ids = new Set(beerIds);
    return beers.filter((beer) => ids.has(beer.id));
  }, [beers, beerIds]);

  const pickBeers = (): void => router.navigate(`/groups/${group.id}/beers`);
  function remove({ id, name }: ListedBeer): void {
    absorbTaps();
    undoably(t("groups.removed", { name }), (edit) => removeFromGroup(edit, group.id, [id]));
  }

  const header = { title: group.name, actions: <GroupMenu group={group} /> };
  if (beerIds.length === 0) {
    return (
      <Screen {...header}>
        <Signpost icon="folder-outline" title={t("groups.empty")} text={t("groups.emptyAdvice")}>
          <ActionButton icon="plus" label={t("groups.addBeers")} onPress={pickBeers} />
        </Signpost>
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      floating={<FloatingButton label={t("groups.addBeers")} onPress={pickBeers} />}
    >
      <Strip text={t("common.beers", { count: beerIds.length })} />
      <RowList
        rows={members}
        empty={<Waiting />}
        renderRow={(beer) => (
          <BeerRow
            beer={beer}
            withList
            action={
              <IconAction
                icon="close"
                label={t("groups.remove", { name: beer.name })}
                onPress={() => remove(beer)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
