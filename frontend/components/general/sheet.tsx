import { useEffect, useEffectEvent, useState } from "react";
import { SheetPanel, type SheetProps } from "./sheet_panel";

type Props = SheetProps & {
    /** It has closed and left the screen. */
    onGone?: () => void;
};

/** A bottom sheet over the whole app. Its children and its libraries are loaded only while it shows. */
export function Sheet({ onGone, ...props }: Props) {
    const [phase, setPhase] = useState<"unopened" | "up" | "gone">("unopened");

    if (props.open && phase !== "up") setPhase("up");

    const reportGone = useEffectEvent(() => onGone?.());
    useEffect(() => {
        if (phase === "gone") reportGone();
    }, [phase]);

    if (phase === "unopened" || phase === "gone") return null;
    return <SheetPanel {...props} onHidden={() => setPhase("gone")} />;
}
