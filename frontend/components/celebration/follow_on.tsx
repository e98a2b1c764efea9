import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/general/button";
import { PictureCard } from "@/components/general/picture_card";
import { showFailure } from "@/components/general/show_failure";
import { toast } from "@/components/general/toast";
import { factLine } from "@/components/programs/describe";
import { phone } from "@/state/current_account";
import { useAccount, useToday } from "@/state/hooks";
import { describeDayAhead } from "./next_session";
import type { FollowOn } from "./use_follow_on";

type Props = { next?: FollowOn; again?: FollowOn };

/** The next program or, when there is none, the same one again. */
export function FollowOnCard({ next, again }: Props) {
    const { t } = useTranslation(["celebration", "programs"]);
    const today = useToday();
    const offered = next ?? again;
    if (!offered) return null;
    const { program, plan, isScheduled } = offered;
    const from = describeDayAhead(plan.startDate, today);
    return (
        <PictureCard
            coverUrl={program.coverUrl}
            lead={factLine(
                t(next ? "recap.nextForYou" : "recap.onceMore"),
                t("programs:weeks", { count: program.weeks }),
            )}
            title={program.title}
            detail={isScheduled ? t("programs:run.tag.running") : t("recap.from", { day: from })}
            onPress={() => router.dismissTo({ pathname: "/train/programs/[id]", params: { id: program.id } })}
        />
    );
}

export function FollowOnButtons({ next, again }: Props) {
    const { t } = useTranslation(["celebration", "programs"]);
    const account = useAccount();
    const [saving, setSaving] = useState(false);

    async function schedule({ program: { id: programId, title }, plan }: FollowOn) {
        setSaving(true);
        try {
            await account.write("POST /schedules", { id: phone.newId(), programId, ...plan });
            router.dismissTo({ pathname: "/train", params: { date: plan.startDate } });
            toast(t("programs:sheet.saved", { title }));
        } catch (error) {
            showFailure(error);
        } finally {
            setSaving(false);
        }
    }

    const repeat = again && {
        label: t("recap.repeat", { title: again.program.title }),
        onPress: () => void schedule(again),
    };
    if (next?.isScheduled || again?.isScheduled)
        return <Button label={t("recap.seeCalendar")} onPress={() => router.dismissTo("/train")} />;
    const browse = { label: t("programs:browse"), onPress: () => router.dismissTo("/train/programs") };
    const [main, other] = next
        ? [
              {
                  label: t("recap.schedule", { title: next.program.title }),
                  onPress: () => void schedule(next),
              },
              repeat,
          ]
        : [repeat ?? browse, repeat && browse];
    return (
        <View>
            <Button {...main} disabled={saving} />
            {other && <Button variant="text" {...other} disabled={saving} />}
        </View>
    );
}
