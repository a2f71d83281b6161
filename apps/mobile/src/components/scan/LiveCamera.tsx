import { createReadFilter } from "@kratje/rules/read-filter";
import { type BarcodeScanningResult, type BarcodeType, CameraView } from "expo-camera";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import { CAMERA_COLORS } from "@/styles/theme";
import { IconAction } from "../IconAction";
import { Viewfinder } from "./Viewfinder";

interface Props {
  types: readonly BarcodeType[];
  hint: string;
  /** Turns a read into a code, or into null if it is not one of ours. */
  read(type: string, data: string): string | null;
  onCode(code: string): void;
  onBroken(): void;
}

export function LiveCamera({ types, hint, read, onCode, onBroken }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptics, now } = useServices();
  const [torch, setTorch] = useState(false);
  const [isConfirmed] = useState(createReadFilter);

  // The camera may hold on to the first handler that it is given.
  const latestOnCode = useRef(onCode);
  useEffect(() => {
    latestOnCode.current = onCode;
  });

  function handleRead({ type, data }: BarcodeScanningResult): void {
    const code = read(type, data);
    if (code === null || !isConfirmed(code, now())) return;
    haptics.tick();
    latestOnCode.current(code);
  }

  return (
    <View style={styles.stage}>
      <CameraView
        testID="camera"
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={{ barcodeTypes: [...types] }}
        onBarcodeScanned={handleRead}
        onMountError={onBroken}
        style={StyleSheet.absoluteFill}
      />
      <Viewfinder hint={hint} square={types.includes("qr")} />
      <IconAction
        icon={torch ? "flashlight" : "flashlight-off"}
        label={t(torch ? "scan.torchOff" : "scan.torchOn")}
        iconColor={torch ? CAMERA_COLORS.ground : CAMERA_COLORS.ink}
        containerColor={torch ? CAMERA_COLORS.ink : CAMERA_COLORS.shade}
        style={styles.torch}
        onPress={() => setTorch(!torch)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", backgroundColor: CAMERA_COLORS.ground },
  torch: { position: "absolute", top: 12, right: 12 },
});
