import { shareGroup } from "@kratje/client/sharing/share-group";
import { Refusal } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { QuestionSheet } from "../QuestionSheet";

interface Props {
  groupId: string;
  onDelete(): void;
  onClose(): void;
}

/** Closes a group to others before it goes. If that fails, the user decides knowing that it is still open. */
export function SharedDeletion({ groupId, onDelete, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [stillOpen, setStillOpen] = useState(false);

  async function revokeAndDelete(): Promise<void> {
    try {
      await shareGroup(online, groupId, { invite: false, link: false });
    } catch (error) {
      setStillOpen(error instanceof Refusal);
      throw error;
    }
    onDelete();
  }

  return (
    <QuestionSheet
      title={t("sharing.deleteQuestion")}
      text={t(stillOpen ? "sharing.stillOpen" : "sharing.endsWithGroup")}
      yes={t(stillOpen ? "sharing.deleteAnyway" : "groups.delete")}
      no={t("common.cancel")}
      danger
      onYes={stillOpen ? onDelete : revokeAndDelete}
      onClose={onClose}
    />
  );
}
