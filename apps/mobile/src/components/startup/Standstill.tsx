import { SplashScreen } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { useServices } from "@/contexts/services-context";
import { themedStyles } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { Signpost } from "../Signpost";

interface Props {
  error: unknown;
  icon: string;
  title: string;
  text: string;
  onRetry(): void;
}

/** Takes the place of the whole app when it can't go on. */
export function Standstill({ error, onRetry, ...message }: Props): ReactNode {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const styles = useStyles();

  useEffect(() => {
    crashes.report(error);
    void SplashScreen.hideAsync();
  }, [crashes, error]);

  return (
    <SafeAreaView style={styles.screen}>
      <Signpost alarming {...message}>
        <ActionButton label={t("common.retry")} onPress={onRetry} />
      </Signpost>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
