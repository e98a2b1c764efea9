import { useState } from "react";
import { useQuestions } from "@/util/ask";
import { SheetPanel, type SheetProps } from "./sheet_panel";

/** A bottom sheet over the whole app. Its children and its libraries are loaded only while it shows. */
export function Sheet(props: SheetProps) {
    const [phase, setPhase] = useState<"gone" | "up" | "down">("gone");
    const asking = useQuestions(({ waiting }) => waiting.length > 0);

    if (props.open && phase !== "up") setPhase("up");
    // iOS cannot present a dialog while the sheet beneath it is being taken away.
    if (!props.open && phase === "down" && !asking) setPhase("gone");

    return phase === "gone" ? null : <SheetPanel {...props} onHidden={() => setPhase("down")} />;
}
