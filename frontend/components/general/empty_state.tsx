import { StyleSheet, View } from "react-native";
import { radius, spacing, useTheme } from "@/styles/theme";
import { Button, type Action } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type Props = { icon: IconName; title: string; message?: string; action?: Action };

export function EmptyState({ icon, title, message, action }: Props) {
    const { colors } = useTheme();
    return (
        <View style={styles.empty}>
            <View style={[styles.disc, { backgroundColor: colors.tint }]}>
                <Icon name={icon} size={26} color="onTint" />
            </View>
            <Text variant="subheading" center>
                {title}
            </Text>
            {message ? (
                <Text color="muted" center>
                    {message}
                </Text>
            ) : null}
            {action && <Button {...action} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { gap: spacing.sm, paddingVertical: spacing.xl },
    disc: { alignSelf: "center", padding: spacing.lg, borderRadius: radius.round },
    action: { marginTop: spacing.sm },
});
