import { Redirect } from "expo-router";
import { useState } from "react";
import { HealthStep } from "@/components/permissions/health_step";
import { RemindersStep } from "@/components/permissions/reminders_step";
import { useHasAccess } from "@/state/hooks";

export default function Permissions() {
    const [step, setStep] = useState<"health" | "reminders" | "done">("health");
    const hasAccess = useHasAccess();
    if (step === "health") return <HealthStep onDone={() => setStep("reminders")} />;
    if (step === "reminders") return <RemindersStep onDone={() => setStep("done")} />;
    return <Redirect href={hasAccess ? "/" : "/paywall"} />;
}
