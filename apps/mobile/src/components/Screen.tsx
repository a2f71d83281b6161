import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";
import { NoticeBar } from "./NoticeBar";
import { TopBar } from "./TopBar";

interface Props extends PropsWithChildren {
  title?: string;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Takes the place of the top bar. */
  header?: ReactNode;
  /** A tab's own screen has no way back, and the tab bar keeps it clear of the home bar. */
  tab?: boolean;
  floating?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  title,
  actions,
  header,
  tab,
  floating,
  footer,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ?? <TopBar title={title} actions={actions} back={!tab} />}
        <View style={styles.content}>
          {children}
          <View style={styles.overlay}>
            {floating && <View style={styles.floating}>{floating}</View>}
            {focused && <NoticeBar />}
          </View>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  content: { flex: 1, backgroundColor: colors.background },
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  floating: { alignSelf: "flex-end", margin: SPACE },
  footer: {
    gap: 8,
    paddingHorizontal: SPACE,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
