import { earliestRestart, type ProgramRun } from "@fitness/core/schedule/program_runs";
import { layOut } from "@fitness/core/schedule/sessions";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "@/components/general/button";
import { PictureCard } from "@/components/general/picture_card";
import { Text } from "@/components/general/text";
import { useRunName } from "@/components/schedule/use_run_name";
import { useToday } from "@/state/hooks";
import type { ButtonVariant } from "@/styles/button_variant";
import { formatDate } from "@/util/format";
import { useOpenCalendar } from "./links";
import { useCover } from "./use_cover";

type Props = { run: ProgramRun; variant: ButtonVariant; onDismiss: () => void };

export function CarryOnCard({ run, variant, onDismiss }: Props) {
    const { t } = useTranslation("home");
    const today = useToday();
    const openCalendar = useOpenCalendar();
    const { schedule, remaining } = run;
    const nameOf = useRunName();
    const coverUrl = useCover(schedule.programId);
    const [first] = layOut(remaining, { ...schedule, startDate: earliestRestart(run, today) });
    if (!first) return null;
    const date = first.date === today ? t("carryOn.today") : formatDate(first.date, "long");
    return (
        <PictureCard
            coverUrl={coverUrl}
            lead={nameOf(schedule)}
            title={t("carryOn.title")}
            detail={t("next", { title: first.entry.title })}
        >
            <Text variant="caption">{t("carryOn.message", { title: schedule.programTitle, date })}</Text>
            <ButtonRow>
                <Button
                    variant={variant}
                    label={t("carryOn.action")}
                    onPress={() => openCalendar({ shift: schedule.id })}
                />
                <Button variant="outline" label={t("notNow")} onPress={onDismiss} />
            </ButtonRow>
        </PictureCard>
    );
}
