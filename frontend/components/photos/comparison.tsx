import type { ProgressPhoto } from "@fitness/core/contract/body";
import { daysBetween } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { PrivatePhoto } from "./photo_frame";
import { PhotoStrip } from "./photo_strip";

const SIDES = ["before", "after"] as const;
type Side = (typeof SIDES)[number];
type Props = { photos: ProgressPhoto[]; opening: Record<Side, ProgressPhoto> };

export function Comparison({ photos, opening }: Props) {
    const { t } = useTranslation("body");
    const [chosen, setChosen] = useState<Partial<Record<Side, string>>>({});
    const shown = (side: Side) => photos.find(({ id }) => id === chosen[side]) ?? opening[side];
    const days = Math.abs(daysBetween(shown("before").date, shown("after").date));
    return (
        <>
            <View style={styles.pair}>
                {SIDES.map((side) => (
                    <View key={side} style={styles.side}>
                        <PrivatePhoto photo={shown(side)} />
                        <Text variant="caption" center>
                            {formatDate(shown(side).date, "withYear")}
                        </Text>
                    </View>
                ))}
            </View>
            <Card title={days === 0 ? t("photos.sameDay") : t("photos.apart", { count: days })}>
                {SIDES.map((side) => (
                    <PhotoStrip
                        key={side}
                        label={t(`photos.${side}`)}
                        photos={photos}
                        value={shown(side).id}
                        onChange={(id) => setChosen({ ...chosen, [side]: id })}
                    />
                ))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: "row", gap: spacing.sm },
    side: { flex: 1, gap: spacing.xs },
});
