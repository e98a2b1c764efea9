import type { ProgressPhoto } from "@fitness/core/contract/body";
import { daysBetween } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Rows } from "@/components/general/row";
import { Select } from "@/components/general/select";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { photoName, PrivatePhoto } from "./photo_frame";

const SIDES = ["before", "after"] as const;
type Side = (typeof SIDES)[number];
type Props = { photos: ProgressPhoto[]; opening: Record<Side, ProgressPhoto> };

export function Comparison({ photos, opening }: Props) {
    const { t } = useTranslation("body");
    const [chosen, setChosen] = useState<Partial<Record<Side, string>>>({});
    const shown = (side: Side) => photos.find(({ id }) => id === chosen[side]) ?? opening[side];
    const days = Math.abs(daysBetween(shown("before").date, shown("after").date));
    const options = photos.map((photo) => ({ value: photo.id, label: photoName(photo) }));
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
                <Rows>
                    {SIDES.map((side) => (
                        <Select
                            key={side}
                            label={t(`photos.${side}`)}
                            options={options}
                            value={shown(side).id}
                            onChange={(id) => setChosen({ ...chosen, [side]: id })}
                        />
                    ))}
                </Rows>
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: "row", gap: spacing.sm },
    side: { flex: 1, gap: spacing.xs },
});
