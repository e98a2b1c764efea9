import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Icon, type IconName } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { radius, spacing, useTheme } from "@/styles/theme";
import { RecipePicture } from "./recipe_picture";

type Props = {
    title: string;
    detail: string;
    /** Drawn in place of the picture. */
    icon?: IconName;
    imageUrl?: string | null;
    onPress: () => void;
    /** A control of its own, beside the part that opens. */
    action?: ReactNode;
    testID?: string;
};

/** A recipe, a collection or an article in a list. */
export function ListCard({ title, detail, icon, imageUrl, onPress, action, testID }: Props) {
    const { colors } = useTheme();
    return (
        <Card style={styles.card} testID={testID}>
            <Touchable onPress={onPress} aria-label={`${title}, ${detail}`} style={styles.opener}>
                {icon ? (
                    <View style={[styles.picture, styles.tile, { backgroundColor: colors.tint }]}>
                        <Icon name={icon} size={22} color="onTint" />
                    </View>
                ) : (
                    <RecipePicture url={imageUrl} style={styles.picture} />
                )}
                <View style={styles.words}>
                    <Text variant="strong">{title}</Text>
                    <Text variant="caption">{detail}</Text>
                </View>
                {!action && <Icon name="chevron-right" size={12} color="muted" />}
            </Touchable>
            {action}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: spacing.xs },
    opener: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: 12,
        padding: spacing.md,
        paddingRight: spacing.xs,
        borderRadius: radius.card,
    },
    picture: { width: 64, height: 64 },
    tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.card },
    words: { flex: 1, gap: 2 },
});
