import { useIsFocused } from "expo-router";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Portal, Text } from "react-native-paper";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOverlays } from "@/contexts/overlay-context";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { SPACE } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";
import { Detail } from "./Detail";
import { SheetBody } from "./SheetBody";

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  onClose(): void;
}

const RISE = 320;
const DRAG_TO_CLOSE = 80;
const QUICKLY = { duration: 180 };

/** Lets a sheet that opens from inside another hide that one from screen readers. */
const OuterSheetContext = createContext<((covered: boolean) => void) | null>(null);

/** The app's one kind of overlay. It is open for as long as it is mounted. */
export function Sheet({ title, subtitle, footer, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { cover } = useOverlays();
  const coverOuter = use(OuterSheetContext);
  const [covered, setCovered] = useState(false);
  const drop = useSharedValue(RISE);

  // A link may open another screen. The sheet then waits, with its own, until that is closed.
  const focused = useIsFocused();

  useHardwareBack(focused, onClose);
  useEffect(() => {
    if (!focused) return;
    Keyboard.dismiss();
    drop.set(withTiming(0, QUICKLY));
    return cover();
  }, [cover, drop, focused]);
  useEffect(() => {
    coverOuter?.(true);
    return () => coverOuter?.(false);
  }, [coverOuter]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DRAG_TO_CLOSE ? onClose() : drop.set(withTiming(0, QUICKLY)),
    );
  const fading = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - drop.get() / RISE) }));
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-modal
        aria-hidden={covered}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.layer, { paddingTop: insets.top + 48 }, !focused && styles.away]}
      >
        <Animated.View style={[styles.backdrop, fading]}>
          <Pressable
            role="button"
            aria-label={t("common.close")}
            style={styles.fill}
            onPress={onClose}
          />
        </Animated.View>
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + SPACE }, sliding]}>
          <GestureDetector gesture={drag}>
            <View style={styles.header} collapsable={false}>
              <View style={styles.handle} />
              <Text variant="titleLarge" role="heading">
                {title}
              </Text>
              <Detail>{subtitle}</Detail>
            </View>
          </GestureDetector>
          <OuterSheetContext value={setCovered}>
            <SheetBody>{children}</SheetBody>
            {footer && <View style={styles.footer}>{footer}</View>}
          </OuterSheetContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  layer: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  fill: { flex: 1 },
  away: { display: "none" },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: SPACE, paddingBottom: 8 },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.outlineVariant,
  },
  footer: { gap: 8, paddingHorizontal: SPACE, paddingTop: 12 },
}));
