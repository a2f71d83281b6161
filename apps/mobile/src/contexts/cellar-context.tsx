import type { Cellar } from "@kratje/client/cellar/cellar";
import { createContext } from "react";
import { useProvided } from "./use-provided";

export const CellarContext = createContext<Cellar | null>(null);

export const useCellar = (): Cellar => useProvided(CellarContext);
