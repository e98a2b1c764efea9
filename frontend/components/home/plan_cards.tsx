import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeHerPlan } from "@/components/gate/paywall/her_plan_card";
import { Button } from "@/components/general/button";
import { PictureCard } from "@/components/general/picture_card";
import { openProgram, openPrograms } from "@/components/programs/links";
import { change } from "@/components/schedule/change";
import { phone } from "@/state/current_account";
import { useToday, useUser } from "@/state/hooks";
import { useHerPlan } from "@/state/use_her_plan";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";
import { FetchAgain } from "./fetch_again";

/** Her plan, which one tap puts on her weekdays from today. */
export function FirstPlanCard() {
    const { t } = useTranslation(["home", "programs"]);
    const today = useToday();
    const user = useUser();
    const weekdays = user.preferredWeekdays;
    const plan = useHerPlan();
    const hasWorkouts = useWholeCatalogue();
    const [saving, setSaving] = useState(false);
    if (!plan || weekdays.length === 0) return <NoPlanCard />;
    const { program } = plan;
    const { lead: length, detail } = describeHerPlan(plan, user);

    async function schedule() {
        setSaving(true);
        const input = { id: phone.newId(), programId: program.id, startDate: today, weekdays };
        await change("POST /schedules", input, {
            message: t("programs:sheet.saved", { title: program.title }),
        });
        setSaving(false);
    }
    return (
        <PictureCard
            coverUrl={program.coverUrl}
            lead={t("plan.lead")}
            title={program.title}
            detail={`${length}\n${detail}`}
            onPress={() => openProgram(program.id)}
        >
            {hasWorkouts ? (
                <Button label={t("plan.start")} onPress={schedule} disabled={saving} />
            ) : (
                <FetchAgain variant="primary" />
            )}
            <Button variant="text" label={t("plan.another")} onPress={openPrograms} />
        </PictureCard>
    );
}

export function NoPlanCard() {
    const { t } = useTranslation(["home", "calendar"]);
    return (
        <PictureCard
            coverUrl={useHerPlan()?.program.coverUrl ?? null}
            title={t("noPlan.title")}
            detail={t("noPlan.message")}
        >
            <Button label={t("calendar:empty.action")} onPress={openPrograms} />
        </PictureCard>
    );
}
