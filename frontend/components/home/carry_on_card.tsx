import { earliestRestart, type ProgramRun } from "@fitness/core/schedule/program_runs";
import { layOut } from "@fitness/core/schedule/sessions";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Text } from "@/components/general/text";
import { useToday } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { useOpenCalendar } from "./links";

export function CarryOnCard({ run, onDismiss }: { run: ProgramRun; onDismiss: () => void }) {
    const { t } = useTranslation("home");
    const today = useToday();
    const openCalendar = useOpenCalendar();
    const { schedule, remaining } = run;
    const [first] = layOut(remaining, { ...schedule, startDate: earliestRestart(run, today) });
    if (!first) return null;
    const date = first.date === today ? t("carryOn.today") : formatDate(first.date, "long");
    return (
        <Card title={t("carryOn.title")} style={{ gap: spacing.md }}>
            <Text>{t("carryOn.message", { title: schedule.programTitle, date })}</Text>
            <ButtonRow>
                <Button label={t("carryOn.action")} onPress={() => openCalendar({ shift: schedule.id })} />
                <Button variant="outline" label={t("notNow")} onPress={onDismiss} />
            </ButtonRow>
        </Card>
    );
}
