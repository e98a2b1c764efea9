import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Screen } from "@/components/general/screen";

type Props = {
    title: string;
    subtitle?: string;
    onClose: () => void;
    footer?: ReactNode;
    children: ReactNode;
};

/** A whole screen over a form, for a list that scrolls by itself. */
export function Panel({ onClose, ...screen }: Props) {
    return (
        <Modal
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={screen.title}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView>
                <BottomTabBarHeightContext value={undefined}>
                    <Screen scroll={false} banner={null} back={onClose} {...screen} />
                </BottomTabBarHeightContext>
            </GestureHandlerRootView>
        </Modal>
    );
}
