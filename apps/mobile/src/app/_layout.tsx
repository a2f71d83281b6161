import { type ErrorBoundaryProps, Stack } from "expo-router";
import type { ReactNode } from "react";
import { CellarOpener } from "@/components/startup/CellarOpener";
import { CrashScreen } from "@/components/startup/CrashScreen";
import { Providers } from "@/components/startup/Providers";
import { AccountProvider } from "@/contexts/account-context";
import { NoticeProvider } from "@/contexts/notice-context";
import { OverlayProvider } from "@/contexts/overlay-context";

/** Puts the lists behind any screen that a link opens. */
export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <Providers>
      <CrashScreen {...props} />
    </Providers>
  );
}

export default function AppLayout(): ReactNode {
  return (
    <Providers>
      <CellarOpener>
        <NoticeProvider>
          <AccountProvider>
            <OverlayProvider>
              <Stack screenOptions={{ headerShown: false }} />
            </OverlayProvider>
          </AccountProvider>
        </NoticeProvider>
      </CellarOpener>
    </Providers>
  );
}
