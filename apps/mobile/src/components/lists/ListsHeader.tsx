import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useKratjeSelector } from "@/store";
import { viewChanged } from "@/store/view";
import { ActiveFilters } from "../filters/ActiveFilters";
import { NarrowingSheet } from "../filters/NarrowingSheet";
import { IconAction } from "../IconAction";
import { SearchBox } from "../SearchBox";
import { SelectionBar } from "./SelectionBar";

export function ListsHeader(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const typed = useKratjeSelector(({ view }) => view.typed);
  const selection = useKratjeSelector(({ view }) => view.selection);
  const [narrowing, setNarrowing] = useState(false);

  return (
    <>
      {selection ? (
        <SelectionBar selection={selection} />
      ) : (
        <SearchBox
          label={t("lists.search")}
          value={typed}
          onChange={(text) => dispatch(viewChanged({ typed: text }))}
        >
          <IconAction
            icon="tune-variant"
            label={t("filters.title")}
            onPress={() => setNarrowing(true)}
          />
        </SearchBox>
      )}
      <ActiveFilters />
      {narrowing && <NarrowingSheet onClose={() => setNarrowing(false)} />}
    </>
  );
}
