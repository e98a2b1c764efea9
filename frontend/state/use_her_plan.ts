import { planFor, type Answers, type HerPlan } from "@fitness/core/training/her_plan";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useContent, useMember, useMemberState } from "./hooks";
import { useRead } from "./reads/use_read";

const answersOf = ({ goal, experience, minutes, equipment, avoid }: Answers): Answers => ({
    goal,
    experience,
    minutes,
    equipment,
    avoid,
});

/** The server's word on her plan. It is fetched again when the content changes, or her answers have reached it. */
export function usePlanReply(enabled = true) {
    const version = useMemberState(
        ({ snapshot }) =>
            snapshot && JSON.stringify([snapshot.contentVersion, answersOf(snapshot.head.user)]),
    );
    return useRead("GET /me/plan", {}, { version: version ?? undefined, enabled }).value;
}

/** Her plan: from the catalogue when the phone has all of it, else from the server's last reply. */
export function useHerPlan(): HerPlan | undefined {
    const content = useContent();
    const answers = useMember(useShallow(({ user }) => answersOf(user)));
    // Without access the catalogue is not fetched, so it may be out of date.
    const isCurrent = useMemberState(
        ({ snapshot }) => content.isWhole && content.version === snapshot?.contentVersion,
    );
    const reply = usePlanReply(!isCurrent);
    return useMemo(() => {
        if (!isCurrent && reply) {
            const { program, outline } = reply;
            return program && outline ? { program, outline } : undefined;
        }
        return content.isWhole ? planFor(answers, content) : undefined;
    }, [answers, content, isCurrent, reply]);
}
