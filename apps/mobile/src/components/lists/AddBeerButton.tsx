import type { ListName } from "@kratje/schemas";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FloatingButton } from "../FloatingButton";
import { MenuSheet } from "../MenuSheet";

export function AddBeerButton({ list }: { list: ListName }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const goTo = (pathname: string) => () => router.navigate({ pathname, params: { list } });

  return (
    <>
      <FloatingButton label={t("lists.addBeer")} onPress={() => setOpen(true)} />
      {open && (
        <MenuSheet
          title={t("lists.addBeer")}
          items={[
            { icon: "barcode-scan", title: t("scan.title"), onPress: goTo("/scan") },
            { icon: "pencil-outline", title: t("lists.addManually"), onPress: goTo("/beers/new") },
          ]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
