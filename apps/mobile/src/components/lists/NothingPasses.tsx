import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useKratjeSelector } from "@/store";
import { selectListingComplete } from "@/store/listing";
import { viewChanged } from "@/store/view";
import { ActionButton } from "../ActionButton";
import { Signpost } from "../Signpost";
import { Waiting } from "../Waiting";

export function NothingPasses(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!useKratjeSelector(selectListingComplete)) return <Waiting />;
  return (
    <Signpost icon="tune-variant" title={t("filters.nothing")}>
      <ActionButton
        tone="side"
        label={t("filters.showAll")}
        onPress={() => dispatch(viewChanged({ filter: {} }))}
      />
    </Signpost>
  );
}
