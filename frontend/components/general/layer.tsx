import type { ReactNode } from "react";
import { Modal } from "react-native";

export type LayerProps = {
    label: string;
    /** Android's back button, or a browser's Escape key. */
    onBack: () => void;
    /** An iPhone shows it at once either way. */
    fade?: boolean;
    children: ReactNode;
};

/** Covers the whole app, and any layer opened before it. Layers may open and close in any order. */
export function Layer({ label, onBack, fade = false, children }: LayerProps) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType={fade ? "fade" : "none"}
            aria-label={label}
            onRequestClose={onBack}
        >
            {children}
        </Modal>
    );
}
