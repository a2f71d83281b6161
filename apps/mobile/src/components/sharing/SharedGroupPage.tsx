import { type GroupKey, viewGroup } from "@kratje/client/api/sharing-calls";
import { forgetJoined, rememberJoined } from "@kratje/client/sharing/joined-groups";
import { isRefusal } from "@kratje/schemas";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useServices } from "@/contexts/services-context";
import { useServerQuery } from "@/hooks/use-server-query";
import { useUndoable } from "@/hooks/use-undoable";
import { goBack } from "@/lib/go-back";
import { ActionButton } from "../ActionButton";
import { MenuButton } from "../MenuButton";
import { Screen } from "../Screen";
import { Signpost } from "../Signpost";
import { Unanswered } from "../Unanswered";
import { SharedBeers } from "./SharedBeers";

export function SharedGroupPage({
  kind,
  groupKey: key,
}: {
  kind: GroupKey["kind"];
  groupKey: string;
}): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const { crashes } = useServices();
  const undoably = useUndoable();
  const view = useServerQuery(viewGroup({ kind, key }));
  const closed = isRefusal(view.error, "not_found", "invalid_request");
  const name = view.data?.name ?? "";

  useEffect(() => {
    if (closed) cellar.write((edit) => forgetJoined(edit, key)).catch(crashes.report);
    else if (name)
      cellar.write((edit) => rememberJoined(edit, { kind, key, name })).catch(crashes.report);
  }, [cellar, closed, crashes, key, kind, name]);

  function leave(): void {
    goBack();
    undoably(t("joining.left", { name }), async (edit) => {
      await forgetJoined(edit, key);
      return (later) => rememberJoined(later, { kind, key, name });
    });
  }

  if (view.isSuccess) {
    const items = [{ icon: "exit-to-app", title: t("joining.leave"), onPress: leave }];
    return (
      <Screen
        title={name}
        actions={<MenuButton label={t("common.moreActions")} title={name} items={items} />}
      >
        <SharedBeers beers={view.data.beers} />
      </Screen>
    );
  }
  return (
    <Screen title={t("joining.sharedGroup")}>
      {closed ? (
        <Signpost
          alarming
          icon="link-variant-off"
          title={t("joining.closed")}
          text={t("joining.closedAdvice")}
        >
          <ActionButton label={t("joining.anotherCode")} onPress={() => router.replace("/join")} />
        </Signpost>
      ) : (
        <Unanswered queries={[view]} />
      )}
    </Screen>
  );
}
