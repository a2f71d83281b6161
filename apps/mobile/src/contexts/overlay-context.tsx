import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useProvided } from "./use-provided";

interface Overlays {
  /** Hides the screen from screen readers until the returned function is called. */
  cover(): () => void;
  /** Swallows the second half of a double tap, which would land on whatever has just appeared. */
  absorbTaps(): void;
}

const DOUBLE_TAP_MS = 300;

const OverlayContext = createContext<Overlays | null>(null);
const SheetIsOpenContext = createContext(false);

export const useSheetIsOpen = (): boolean => use(SheetIsOpenContext);
export const useOverlays = (): Overlays => useProvided(OverlayContext);

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [covers, setCovers] = useState(0);
  const [shields, setShields] = useState(0);

  useEffect(() => {
    if (shields === 0) return;
    const timer = setTimeout(() => setShields(0), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shields]);

  const overlays = useMemo((): Overlays => {
    const absorbTaps = (): void => setShields((count) => count + 1);
    const changeCovers = (step: number): void => {
      setCovers((count) => count + step);
      absorbTaps();
    };
    return {
      absorbTaps,
      cover() {
        changeCovers(1);
        return () => changeCovers(-1);
      },
    };
  }, []);

  return (
    <OverlayContext value={overlays}>
      <Portal.Host>
        <View style={StyleSheet.absoluteFill} collapsable={false} aria-hidden={covers > 0}>
          <SheetIsOpenContext value={covers > 0}>{children}</SheetIsOpenContext>
        </View>
      </Portal.Host>
      {shields > 0 && <View style={StyleSheet.absoluteFill} collapsable={false} />}
    </OverlayContext>
  );
}
