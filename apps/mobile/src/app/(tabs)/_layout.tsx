import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";
import { TabBar } from "@/components/TabBar";

const TABS = [
  { name: "index", title: "lists.title", icon: "format-list-bulleted" },
  { name: "overview", title: "overview.title", icon: "chart-box-outline" },
  { name: "groups", title: "groups.title", icon: "folder-multiple-outline" },
  { name: "trade", title: "trade.title", icon: "swap-horizontal" },
  { name: "more", title: "more.title", icon: "dots-horizontal" },
] as const;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarIcon: ({ color, size }) => (
              <Icon source={icon} color={String(color)} size={size} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
