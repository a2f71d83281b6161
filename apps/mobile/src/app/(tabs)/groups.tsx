import { addGroup } from "@kratje/client/edits/groups";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ActionButton";
import { FloatingButton } from "@/components/FloatingButton";
import { GroupList } from "@/components/group/GroupList";
import { GroupNameSheet } from "@/components/group/GroupNameSheet";
import { Screen } from "@/components/Screen";
import { useCellar } from "@/contexts/cellar-context";

export default function GroupsRoute(): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const [naming, setNaming] = useState(false);

  async function create(name: string): Promise<void> {
    router.navigate(`/groups/${await cellar.write((edit) => addGroup(edit, name))}`);
  }

  return (
    <Screen
      tab
      title={t("groups.title")}
      actions={
        <ActionButton
          tone="quiet"
          icon="ticket-outline"
          label={t("joining.title")}
          onPress={() => router.navigate("/join")}
        />
      }
      floating={<FloatingButton label={t("groups.new")} onPress={() => setNaming(true)} />}
    >
      <GroupList onCreate={() => setNaming(true)} />
      {naming && (
        <GroupNameSheet title={t("groups.new")} save={create} onClose={() => setNaming(false)} />
      )}
    </Screen>
  );
}
