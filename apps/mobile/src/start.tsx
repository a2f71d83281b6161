import { registerRootComponent } from "expo";
import { SplashScreen } from "expo-router";
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from "react";
import { ServicesContext } from "@/contexts/services-context";
import type { DeviceServices } from "@/device/services";
import { Routes } from "@/routes";

/** Runs the app on the services that an entry point built, inside its frame if it has one. */
export function startKratje(
  services: DeviceServices,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
  // The root layout hides it, once there is a collection or an error to show.
  SplashScreen.preventAutoHideAsync().catch((error: unknown) => services.crashes.report(error));

  registerRootComponent(function Kratje(): ReactElement {
    return (
      <Frame>
        <ServicesContext value={services}>
          <Routes />
        </ServicesContext>
      </Frame>
    );
  });
}
