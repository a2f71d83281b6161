import { createContext, use } from "react";
import type { DeviceServices } from "@/device/services";

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("The entry point has not handed in the device's services.");
  return services;
}
