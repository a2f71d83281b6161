import { getLocales } from "expo-localization";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { BADGE_RADIUS } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";
import { Pill, Pills } from "../Pill";
import { Sheet } from "../Sheet";

const CURRENCIES = (
  "EUR GBP USD ARS AUD BRL CAD CHF CLP CNY CZK DKK HKD HUF ILS INR ISK JPY KRW MXN NOK NZD " +
  "PLN RON RSD SEK SGD THB TRY UAH ZAR"
).split(" ");

interface Props {
  value: string;
  onChange(currency: string): void;
}

export function CurrencyButton({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);

  function choose(currency: string): void {
    onChange(currency);
    setChoosing(false);
  }

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={`${t("form.currency")}: ${value}`}
        borderless
        style={styles.button}
        onPress={() => setChoosing(true)}
      >
        <View style={styles.content}>
          <Text variant="bodyLarge">{value}</Text>
          <Icon source="menu-down" size={22} />
        </View>
      </TouchableRipple>
      {choosing && (
        <Sheet title={t("form.currency")} onClose={() => setChoosing(false)}>
          <Pills>
            {[...new Set([...CURRENCIES, getLocales()[0]?.currencyCode ?? value, value])].map(
              (code) => (
                <Pill
                  key={code}
                  role="radio"
                  label={code}
                  minWidth={65}
                  filled={code === value}
                  onPress={() => choose(code)}
                />
              ),
            )}
          </Pills>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The margin lines it up with an outlined input, whose label rises above its border.
  button: {
    alignSelf: "flex-start",
    marginTop: 6,
    borderWidth: 1,
    borderRadius: BADGE_RADIUS,
    borderColor: colors.outline,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: 6,
  },
}));
