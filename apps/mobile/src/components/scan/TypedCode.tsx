import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { type Reader, required } from "@/lib/forms/inputs";
import { useKratjeTheme } from "@/styles/themed";
import { useEntryForm } from "../form/use-entry-form";
import { IconAction } from "../IconAction";

interface Props {
  label: string;
  inputMode: "numeric" | "text";
  read: Reader<string>;
  onCode(code: string): Promise<void> | void;
}

/** The way in for a code that the camera can't read. */
export function TypedCode({ label, inputMode, read, onCode }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const { form, submission } = useEntryForm({
    initial: { code: "" },
    schema: z.object({ code: required(read) }),
    save: ({ code }) => onCode(code),
  });

  return (
    <View style={styles.row}>
      <View style={styles.entry}>
        <form.AppField name="code">
          {({ TextEntry }) => (
            <TextEntry
              label={label}
              inputMode={inputMode}
              autoCapitalize="characters"
              autoCorrect={false}
              enterKeyHint="go"
              failure={submission.failure}
              onSubmitEditing={submission.submit}
            />
          )}
        </form.AppField>
      </View>
      <IconAction
        icon="arrow-right"
        label={t("scan.lookUp")}
        iconColor={colors.onPrimary}
        containerColor={colors.primary}
        style={styles.go}
        onPress={submission.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  entry: { flex: 1 },
  go: { marginTop: 7 },
});
