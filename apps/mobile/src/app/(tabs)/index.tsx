import type { ListName } from "@kratje/schemas";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddBeerButton } from "@/components/lists/AddBeerButton";
import { ListPager } from "@/components/lists/ListPager";
import { SearchResults } from "@/components/lists/SearchResults";
import { Screen } from "@/components/Screen";
import { SearchBox } from "@/components/SearchBox";
import { useHardwareBack } from "@/hooks/use-hardware-back";

export default function ListsRoute(): ReactNode {
  const { t } = useTranslation();
  const [list, setList] = useState<ListName>("stock");
  const [typed, setTyped] = useState("");
  const searching = typed.trim() !== "";
  useHardwareBack(useIsFocused() && searching, () => setTyped(""));

  return (
    <Screen
      tab
      header={<SearchBox label={t("lists.search")} value={typed} onChange={setTyped} />}
      floating={<AddBeerButton list={list} />}
    >
      <ListPager list={list} covered={searching} onListChange={setList} />
      {searching && <SearchResults typed={typed} list={list} />}
    </Screen>
  );
}
