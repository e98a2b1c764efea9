import { useEffect, useEffectEvent, useState } from "react";
import { useQuestions } from "@/util/ask";
import { SheetPanel, type SheetProps } from "./sheet_panel";

type Props = SheetProps & {
    /** It has closed and left the screen, so another sheet or a question can open. */
    onGone?: () => void;
};

/** A bottom sheet over the whole app. Its children and its libraries are loaded only while it shows. */
export function Sheet({ onGone, ...props }: Props) {
    const [phase, setPhase] = useState<"unopened" | "up" | "down" | "gone">("unopened");
    const asking = useQuestions(({ waiting }) => waiting.length > 0);

    if (props.open && phase !== "up") setPhase("up");
    // iOS cannot present a dialog while the sheet beneath it is being taken away.
    if (!props.open && phase === "down" && !asking) setPhase("gone");

    const reportGone = useEffectEvent(() => onGone?.());
    useEffect(() => {
        if (phase === "gone") reportGone();
    }, [phase]);

    if (phase === "unopened" || phase === "gone") return null;
    return <SheetPanel {...props} onHidden={() => setPhase("down")} />;
}
