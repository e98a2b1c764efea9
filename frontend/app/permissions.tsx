import { Redirect } from "expo-router";
import { useState } from "react";
import { useStore } from "zustand";
import { HealthStep } from "@/components/permissions/health_step";
import { RemindersStep } from "@/components/permissions/reminders_step";
import { useAccount, useHasAccess } from "@/state/hooks";

export default function Permissions() {
    const { store, goTo } = useAccount().firstSteps;
    const step = useStore(store, (state) => state.step);
    const [answered, setAnswered] = useState(false);
    const hasAccess = useHasAccess();

    function finish() {
        setAnswered(true);
        void goTo("done");
    }

    if (answered) return <Redirect href={hasAccess ? "/" : "/paywall"} />;
    if (step === "reminders") return <RemindersStep onDone={finish} />;
    return <HealthStep onDone={() => goTo("reminders")} />;
}
