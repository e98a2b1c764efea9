import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { spacing, type ColorName } from "@/styles/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
    label: string;
    value?: string | number;
    /** A second, muted line under the label. */
    detail?: string;
    icon?: IconName;
    iconColor?: ColorName;
    color?: ColorName;
    /** Drawn at the start of the row, in place of an icon. */
    left?: ReactNode;
    /** Drawn at the end of the row, in place of the chevron. */
    right?: ReactNode;
    onPress?: () => void;
    testID?: string;
};

export function Row({ label, value, detail, icon, iconColor, color, left, right, onPress, testID }: Props) {
    const content = (
        <>
            {left ?? (icon && <Icon name={icon} color={iconColor ?? color} />)}
            <View style={styles.words}>
                <View style={styles.label}>
                    <Text color={color}>{label}</Text>
                    {detail ? <Text variant="caption">{detail}</Text> : null}
                </View>
                {value !== undefined && (
                    <Text variant="strong" style={styles.value}>
                        {value}
                    </Text>
                )}
            </View>
            {right ?? (onPress && <Icon name="chevron-right" size={12} color="muted" />)}
        </>
    );
    return onPress ? (
        <Touchable once onPress={onPress} style={styles.row} testID={testID}>
            {content}
        </Touchable>
    ) : (
        <View accessible={!right} style={styles.row} testID={testID}>
            {content}
        </View>
    );
}

/** Parts its children with hairlines. */
export function Rows({ children }: { children: ReactNode }) {
    return (
        <View>
            {Children.toArray(children).map((child, place) => (
                <Fragment key={isValidElement(child) ? child.key : place}>
                    {place > 0 && <Divider bold />}
                    {child}
                </Fragment>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: 7 },
    words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
    label: { flexGrow: 1, flexShrink: 1 },
    value: { flexShrink: 1, marginLeft: "auto", textAlign: "right" },
});
