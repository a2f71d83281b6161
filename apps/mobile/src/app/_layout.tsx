import { type ErrorBoundaryProps, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { CellarOpener } from "@/components/startup/CellarOpener";
import { CrashScreen } from "@/components/startup/CrashScreen";
import { Surroundings } from "@/components/startup/Surroundings";
import { AccountProvider } from "@/contexts/account-context";
import { NoticeProvider } from "@/contexts/notice-context";
import { OverlayProvider } from "@/contexts/overlay-context";
import { markNavigatorReady } from "@/lib/navigator-ready";

/** Puts the lists behind any screen that a link opens. */
export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <Surroundings>
      <CrashScreen {...props} />
    </Surroundings>
  );
}

function Screens(): ReactNode {
  useEffect(() => markNavigatorReady(), []);
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function KratjeLayout(): ReactNode {
  return (
    <Surroundings>
      <CellarOpener>
        <NoticeProvider>
          <AccountProvider>
            <OverlayProvider>
              <Screens />
            </OverlayProvider>
          </AccountProvider>
        </NoticeProvider>
      </CellarOpener>
    </Surroundings>
  );
}
