import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import { Button } from "@/components/general/button";
import { Icon } from "@/components/general/icon";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { sizes, useTheme } from "@/styles/theme";
import { Panel } from "./panel";

type Entry = { key: string; name: string };
type Props = { entries: Entry[]; onMove: (from: number, to: number) => void; onClose: () => void };

export function OrderPanel({ entries, onMove, onClose }: Props) {
    const { t } = useTranslation(["admin", "common"]);
    const { colors } = useTheme();

    function renderEntry({ item: { key, name }, drag, isActive }: RenderItemParams<Entry>) {
        const place = entries.findIndex((entry) => entry.key === key);
        const look = {
            backgroundColor: isActive ? colors.tint : colors.ground,
            borderColor: colors.hairline,
        };
        return (
            <View style={[styles.entry, look]}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    testID={`drag ${name}`}
                    onPressIn={drag}
                    style={styles.grip}
                >
                    <Icon name="grip-lines" color="muted" />
                </Pressable>
                <Text style={styles.fill}>{name}</Text>
                <IconButton
                    icon="arrow-up"
                    label={t("order.up", { name })}
                    disabled={place === 0}
                    onPress={() => onMove(place, place - 1)}
                />
                <IconButton
                    icon="arrow-down"
                    label={t("order.down", { name })}
                    disabled={place === entries.length - 1}
                    onPress={() => onMove(place, place + 1)}
                />
            </View>
        );
    }

    return (
        <Panel
            title={t("order.title")}
            subtitle={t("order.subtitle")}
            onClose={onClose}
            footer={<Button label={t("common:done")} onPress={onClose} />}
        >
            <DraggableFlatList
                data={entries}
                keyExtractor={({ key }) => key}
                renderItem={renderEntry}
                onDragEnd={({ from, to }) => onMove(from, to)}
                containerStyle={styles.fill}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    entry: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1, paddingVertical: 2 },
    grip: { width: sizes.touch, height: sizes.touch, alignItems: "center", justifyContent: "center" },
});
