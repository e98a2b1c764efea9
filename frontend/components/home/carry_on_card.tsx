import { earliestRestart, type ProgramRun } from "@fitness/core/calendar/program_runs";
import { layOut } from "@fitness/core/rules/scheduling";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Text } from "@/components/general/text";
import { openCalendar } from "@/components/programs/links";
import { useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";

export function CarryOnCard({ run, onDismiss }: { run: ProgramRun; onDismiss: () => void }) {
    const { t } = useTranslation("home");
    const today = useToday();
    const { schedule, remaining } = run;
    const [first] = layOut(remaining, { ...schedule, startDate: earliestRestart(run, today) });
    if (!first) return null;
    const date = first.date === today ? t("carryOn.today") : formatDate(first.date, "long");
    return (
        <Card title={t("carryOn.title")}>
            <Text>{t("carryOn.message", { title: schedule.programTitle, date })}</Text>
            <ButtonRow>
                <Button
                    label={t("carryOn.action")}
                    onPress={() => openCalendar({ date: today, shift: schedule.id })}
                />
                <Button variant="outline" label={t("notNow")} onPress={onDismiss} />
            </ButtonRow>
        </Card>
    );
}
