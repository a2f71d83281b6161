import { useCameraPermissions } from "expo-camera";
import { useIsFocused } from "expo-router";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useOnForeground } from "@/hooks/use-on-foreground";
import { ActionButton } from "../ActionButton";
import { Signpost } from "../Signpost";
import { Waiting } from "../Waiting";
import { LiveCamera } from "./LiveCamera";

/** The camera, or the reason why there is none. It runs only while its screen is in view. */
export function CodeScanner(
  camera: Omit<ComponentProps<typeof LiveCamera>, "onBroken">,
): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { run } = useAttempt({ asNotice: true, faultText: t("scan.settingsFailed") });
  const [permission, askAgain, checkAgain] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  const focused = useIsFocused();
  // The user may have just allowed it in Settings.
  useOnForeground(() => void checkAgain());

  if (!permission) return <Waiting />;
  if (!permission.granted) {
    return (
      <Signpost icon="camera-off-outline" title={t("scan.denied")} text={t("scan.deniedAdvice")}>
        <ActionButton
          icon="cog-outline"
          label={t("scan.openSettings")}
          onPress={() => run(openSystemSettings)}
        />
        {permission.canAskAgain && (
          <ActionButton tone="quiet" label={t("scan.askAgain")} onPress={() => run(askAgain)} />
        )}
      </Signpost>
    );
  }
  if (broken) {
    return (
      <Signpost
        alarming
        icon="camera-off-outline"
        title={t("scan.broken")}
        text={t("scan.brokenAdvice")}
      >
        <ActionButton label={t("common.retry")} onPress={() => setBroken(false)} />
      </Signpost>
    );
  }
  return focused && <LiveCamera {...camera} onBroken={() => setBroken(true)} />;
}
