import { phoneServices } from "@/device/phone-services";
import { startKratje } from "@/start";

startKratje(phoneServices({ sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN }));
