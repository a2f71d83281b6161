import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useDispatch } from "react-redux";
import { AddBeerButton } from "@/components/lists/AddBeerButton";
import { ListPager } from "@/components/lists/ListPager";
import { ListsHeader } from "@/components/lists/ListsHeader";
import { QuickTakeOut } from "@/components/lists/QuickTakeOut";
import { SearchResults } from "@/components/lists/SearchResults";
import { Screen } from "@/components/Screen";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useKratjeSelector } from "@/store";
import { viewChanged } from "@/store/view";

export default function ListsRoute(): ReactNode {
  const dispatch = useDispatch();
  const searching = useKratjeSelector(({ view }) => view.typed.trim() !== "");
  const selecting = useKratjeSelector(({ view }) => view.selection !== null);
  useHardwareBack(useIsFocused() && (selecting || searching), () =>
    dispatch(viewChanged(selecting ? { selection: null } : { typed: "" })),
  );

  return (
    <Screen tab header={<ListsHeader />} floating={!selecting && <AddBeerButton />}>
      <ListPager covered={searching} />
      {searching && <SearchResults />}
      <QuickTakeOut />
    </Screen>
  );
}
