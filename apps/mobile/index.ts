// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { phoneServices } from "@/device/phone-services";
import { startKratje } from "@/start";

startKratje(
  phoneServices({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
);
