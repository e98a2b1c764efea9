import type { ProgressPhoto } from "@fitness/core/contract/body";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { radius, spacing, useTheme } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { photoName, PrivatePhoto } from "./photo_frame";

const WIDTH = 76;
const BORDER = 3;
/** How many show before the chosen one when the strip opens. */
const LEAD = 2;

type Props = { label: string; photos: ProgressPhoto[]; value: string; onChange: (id: string) => void };

/** A row of thumbnails to choose one photo from. Only those near the screen are loaded. */
export function PhotoStrip({ label, photos, value, onChange }: Props) {
    const { colors } = useTheme();
    const [firstShown] = useState(Math.max(0, photos.findIndex(({ id }) => id === value) - LEAD));
    return (
        <View role="radiogroup" aria-label={label} style={styles.strip}>
            <Text variant="strong">{label}</Text>
            <FlatList
                horizontal
                data={photos}
                extraData={value}
                initialScrollIndex={firstShown}
                windowSize={3}
                getItemLayout={(_, index) => ({ index, length: WIDTH, offset: WIDTH * index })}
                renderItem={({ item }) => (
                    <Touchable
                        role="radio"
                        aria-label={photoName(item)}
                        aria-checked={item.id === value}
                        onPress={() => onChange(item.id)}
                        style={[
                            styles.choice,
                            { borderColor: item.id === value ? colors.primary : colors.card },
                        ]}
                    >
                        <View aria-hidden>
                            <PrivatePhoto photo={item} />
                            <Text variant="small" center bold={item.id === value}>
                                {formatDate(item.date, "dayShort")}
                            </Text>
                        </View>
                    </Touchable>
                )}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { gap: spacing.xs, marginTop: spacing.xs },
    choice: { width: WIDTH, borderWidth: BORDER, borderRadius: radius.card + BORDER },
});
