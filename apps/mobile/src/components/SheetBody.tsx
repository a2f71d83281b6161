import { type PropsWithChildren, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { SPACE } from "@/styles/theme";

/** Hairlines show where it scrolls, if it holds more than fits. */
export function SheetBody({ children }: PropsWithChildren): ReactNode {
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const edge = <Divider style={needed < room + 1 && styles.unseen} />;

  return (
    <>
      {edge}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setNeeded(height)}
      >
        {children}
      </ScrollView>
      {edge}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: SPACE, paddingVertical: 4 },
  unseen: { opacity: 0 },
});
