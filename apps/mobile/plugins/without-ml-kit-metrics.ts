import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const UPLOADER = "com.google.android.datatransport.runtime";
const SERVICES = [
  `${UPLOADER}.backends.TransportBackendDiscovery`,
  `${UPLOADER}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVERS = [`${UPLOADER}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`];

interface Component {
  $: { "android:name": string; "tools:node"?: string };
}

/** Replaces its own earlier marks, since prebuild also runs on a manifest that it made before. */
function markRemoved(names: string[], components: Component[] = []): Component[] {
  return [
    ...components.filter(({ $ }) => !names.includes($["android:name"])),
    ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
  ];
}

/** expo-camera scans with ML Kit on Android, which sends usage metrics through these components. */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = markRemoved(SERVICES, application.service);
    application.receiver = markRemoved(RECEIVERS, application.receiver);
    return mod;
  });

export default withoutMlKitMetrics;
