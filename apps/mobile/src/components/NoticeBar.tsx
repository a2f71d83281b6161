import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useCellar } from "@/contexts/cellar-context";
import { useNotice, useNotify } from "@/contexts/notice-context";
import { useOverlays } from "@/contexts/overlay-context";
import { useAttempt } from "@/hooks/use-attempt";
import { BADGE_RADIUS, SPACE, TARGET } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";

export function NoticeBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellar = useCellar();
  const notice = useNotice();
  const notify = useNotify();
  const { absorbTaps } = useOverlays();
  const { run, failure } = useAttempt();
  const [tried, setTried] = useState<unknown>();
  if (!notice) return null;

  const { text, undo } = notice;
  return (
    <View style={styles.bar} role="status">
      <Text variant="bodyMedium" style={styles.text}>
        {(tried === notice && failure) || text}
      </Text>
      {undo && (
        <TouchableRipple
          role="button"
          borderless
          style={styles.button}
          onPress={() =>
            run(async () => {
              setTried(notice);
              await cellar.write(undo);
              absorbTaps();
              notify(null);
            })
          }
        >
          <Text variant="labelLarge" style={styles.undo}>
            {t("common.undo")}
          </Text>
        </TouchableRipple>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Undo goes below a text that needs the width.
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    marginHorizontal: 12,
    marginBottom: 12,
    paddingRight: 4,
    borderRadius: BADGE_RADIUS,
    backgroundColor: colors.inverseSurface,
  },
  text: {
    flexGrow: 1,
    flexBasis: "50%",
    paddingLeft: SPACE,
    paddingRight: 8,
    paddingVertical: 14,
    color: colors.inverseOnSurface,
  },
  button: {
    justifyContent: "center",
    minHeight: TARGET,
    paddingHorizontal: 12,
    borderRadius: BADGE_RADIUS,
  },
  undo: { color: colors.inversePrimary },
}));
