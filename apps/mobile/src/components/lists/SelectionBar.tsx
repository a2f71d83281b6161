import { deleteBeers } from "@kratje/client/edits/beers";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useDispatch } from "react-redux";
import { useCellar } from "@/contexts/cellar-context";
import { useNotify } from "@/contexts/notice-context";
import { viewChanged } from "@/store/view";
import { themedStyles } from "@/styles/themed";
import { DeleteQuestion } from "../beer/DeleteQuestion";
import { ListChoiceSheet } from "../beer/ListChoiceSheet";
import { GroupChoiceSheet } from "../group/GroupChoiceSheet";
import { IconAction } from "../IconAction";

export function SelectionBar({ selection }: { selection: string[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const cellar = useCellar();
  const notify = useNotify();
  const styles = useStyles();
  const [sheet, setSheet] = useState<"move" | "group" | "delete" | null>(null);

  const count = selection.length;
  const disabled = count === 0;
  const stop = (): void => void dispatch(viewChanged({ selection: null }));
  const close = (): void => setSheet(null);

  async function remove(): Promise<void> {
    notify({
      text: t("lists.deleted", { count }),
      undo: await cellar.write((edit) => deleteBeers(edit, selection)),
    });
    stop();
  }

  return (
    <View style={styles.bar}>
      <IconAction icon="close" label={t("lists.stopSelecting")} onPress={stop} />
      <Text variant="titleMedium" role="heading" style={styles.count}>
        {t("lists.selected", { count })}
      </Text>
      <IconAction
        icon="swap-horizontal"
        label={t("beer.moveToList")}
        disabled={disabled}
        onPress={() => setSheet("move")}
      />
      <IconAction
        icon="folder-plus-outline"
        label={t("groups.addTo")}
        disabled={disabled}
        onPress={() => setSheet("group")}
      />
      <IconAction
        icon="delete-outline"
        label={t("common.delete")}
        disabled={disabled}
        onPress={() => setSheet("delete")}
      />
      {sheet === "move" && <ListChoiceSheet beerIds={selection} onMoved={stop} onClose={close} />}
      {sheet === "group" && (
        <GroupChoiceSheet beerIds={selection} memberOf={[]} onAdded={stop} onClose={close} />
      )}
      {sheet === "delete" && <DeleteQuestion count={count} onYes={remove} onClose={close} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // As tall as the search box that it replaces, so the rows stay under the finger.
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 68,
    paddingHorizontal: 4,
    backgroundColor: colors.primaryContainer,
  },
  count: { flex: 1 },
}));
