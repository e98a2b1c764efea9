import { useEffect, useId } from "react";
import { create } from "zustand";
import { useQuestions } from "@/util/ask";
import { AskDialog } from "./ask_dialog";
import { clearToast, useToast } from "./toast";
import { ToastView } from "./toast_view";

const useSheetHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

export function dismissOverlays(): void {
    clearToast();
    for (const question of useQuestions.getState().waiting) question.settle();
}

/** Draws `ask` and `toast`, whose code first runs when one is called. A question is a layer above any sheet. */
export function Overlays() {
    const question = useQuestions(({ waiting }) => waiting[0]);
    return (
        <>
            <Toasts />
            {question && <AskDialog {...question} />}
        </>
    );
}

/** An open sheet covers the app's own host of toasts, so each sheet has one too and the topmost draws. */
export function Toasts({ inSheet = false }: { inSheet?: boolean }) {
    const id = useId();
    const topmost = useSheetHosts(({ ids }) => ids.at(-1) === (inSheet ? id : undefined));
    const toast = useToast(({ current }) => current);

    useEffect(() => {
        if (!inSheet) return;
        useSheetHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
        return () => useSheetHosts.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
    }, [id, inSheet]);

    return topmost && toast ? <ToastView toast={toast} inSheet={inSheet} /> : null;
}
