import { type Cellar, openCellar } from "@kratje/client/cellar/cellar";
import { Refusal } from "@kratje/schemas";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { SplashScreen } from "expo-router";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { CellarContext } from "@/contexts/cellar-context";
import { useServices } from "@/contexts/services-context";
import { CELLAR_KEY, ON_DEVICE } from "@/lib/query-client";
import { useKratjeStore } from "@/store";
import { completeListing, followCellar } from "@/store/follow-cellar";
import { Standstill } from "./Standstill";

/** Shows the app once its first rows are read, or says why the database won't open. */
export function CellarOpener({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const store = useKratjeStore();
  const queryClient = useQueryClient();

  async function open(): Promise<Cellar> {
    const cellar = await openCellar(await services.openDatabase(), services);
    await followCellar(cellar, store);
    cellar.subscribe(({ tables }) => {
      if (tables.size > 0) void queryClient.invalidateQueries({ queryKey: [CELLAR_KEY] });
    });
    return cellar;
  }

  const opening = useQuery({ ...ON_DEVICE, queryKey: ["opening"], queryFn: open });
  const cellar = opening.data;
  const completing = useQuery({
    ...ON_DEVICE,
    queryKey: ["completing"],
    queryFn: cellar ? () => completeListing(cellar, store).then(() => true) : skipToken,
  });
  const failed = [opening, completing].find((step) => step.isError);
  const error = failed?.error;

  useEffect(() => {
    if (cellar) void SplashScreen.hideAsync();
  }, [cellar]);

  if (failed) {
    return (
      <Standstill
        error={error}
        icon="database-alert-outline"
        title={t("startup.wontOpen")}
        text={error instanceof Refusal ? t(`errors.${error.code}`) : t("startup.wontOpenAdvice")}
        onRetry={() => void failed.refetch()}
      />
    );
  }
  return cellar && <CellarContext value={cellar}>{children}</CellarContext>;
}
