import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { Icon } from "react-native-paper";
import { useEchoed } from "@/hooks/use-echoed";
import { SPACE } from "@/styles/theme";
import { themedStyles, useKratjeTheme } from "@/styles/themed";
import { IconAction } from "./IconAction";

interface Props extends PropsWithChildren {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ label, value, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const styles = useStyles();
  const echoed = useEchoed(value, onChange);

  return (
    <View style={styles.strip}>
      <View style={styles.box}>
        <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          {...echoed}
          style={styles.input}
        />
        {value !== "" && (
          <IconAction icon="close" label={t("lists.clearSearch")} onPress={() => onChange("")} />
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, fonts }) => ({
  strip: { paddingHorizontal: SPACE, paddingVertical: 10, backgroundColor: colors.surface },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: 24,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 10,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: fonts.bodyLarge.fontFamily,
    fontSize: 16,
    color: colors.onSurface,
  },
}));
