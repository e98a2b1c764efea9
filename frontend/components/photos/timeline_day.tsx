import type { ProgressPhoto } from "@fitness/core/contract/body";
import type { PlainDate } from "@fitness/core/time/dates";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { radius, spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { photoName, PrivatePhoto } from "./photo_frame";

export function TimelineDay({ date, photos }: { date: PlainDate; photos: ProgressPhoto[] }) {
    const { t } = useTranslation("body");
    return (
        <View style={styles.day}>
            <Text variant="subheading">{formatDate(date, "withYear")}</Text>
            <View style={styles.grid}>
                {photos.map((photo) => (
                    <Touchable
                        key={photo.id}
                        aria-label={photoName(photo)}
                        onPress={() => router.push(`/progress/photos/${photo.id}`)}
                        style={styles.cell}
                    >
                        <PrivatePhoto photo={photo} />
                        <Text variant="caption" center>
                            {t(`photos.pose.${photo.pose}`)}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    day: { marginVertical: spacing.xs },
    grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
    cell: { width: "33.33%", padding: spacing.xs, gap: spacing.xs, borderRadius: radius.card },
});
