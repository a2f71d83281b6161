import { totalBottles } from "@kratje/rules/counts";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useKratjeSelector } from "@/store";
import { FloatingButton } from "../FloatingButton";
import { MenuSheet } from "../MenuSheet";

export function AddBeerButton(): ReactNode {
  const { t } = useTranslation();
  const list = useKratjeSelector(({ view }) => view.list);
  const count = useKratjeSelector(({ device }) => totalBottles(device.tray));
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
            {
              icon: "package-variant",
              title: t("haul.title"),
              details: [count > 0 ? t("haul.onTray", { count }) : t("haul.summary")],
              onPress: () => router.navigate("/haul"),
            },
          ]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
