import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/styles/theme";

type Props = { shown: boolean; fill?: boolean; children: ReactNode };

/**
 * Keeps a part of a screen ready while it is unseen, so that her tap has only to show it. React's own
 * `Activity` will not do: in 19.2, what it hides can miss a change of theme.
 */
export function DrawnAhead({ shown, fill, children }: Props) {
    const late = useDeferredValue(children, null);
    return (
        <View style={[styles.part, fill && styles.fill, !shown && styles.unseen]}>
            {shown ? children : late}
        </View>
    );
}

const styles = StyleSheet.create({
    part: { gap: spacing.md },
    fill: { flexGrow: 1 },
    unseen: { display: "none" },
});
