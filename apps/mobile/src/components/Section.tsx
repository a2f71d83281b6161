import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { themedStyles } from "@/styles/themed";

interface Props extends PropsWithChildren {
  title: string;
  icon?: string;
}

export function Section({ title, icon, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section} role="group" aria-label={title}>
      <View style={styles.heading}>
        {icon && <Icon source={icon} size={17} color={styles.title.color} />}
        <Text variant="titleSmall" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { gap: 6 },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flexShrink: 1, color: colors.onSurfaceVariant },
}));
