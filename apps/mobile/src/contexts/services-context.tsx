import { createContext } from "react";
import type { DeviceServices } from "@/device/services";
import { useProvided } from "./use-provided";

export const ServicesContext = createContext<DeviceServices | null>(null);

export const useServices = (): DeviceServices => useProvided(ServicesContext);
