import { FEELINGS } from "@fitness/core/content_kinds";
import type { WorkoutLog } from "@fitness/core/contract/training";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { ChipGroup } from "@/components/general/chip_group";
import { showFailure } from "@/components/general/show_failure";
import { useAccount } from "@/state/hooks";
import { spacing } from "@/styles/theme";

export function FeelingCard({ log }: { log: WorkoutLog }) {
    const { t } = useTranslation("record");
    const account = useAccount();
    return (
        <Card title={t("feeling.label")} style={{ gap: spacing.md }}>
            <ChipGroup
                label={t("feeling.label")}
                layout="fill"
                options={FEELINGS.map((value) => ({ value, label: t(`feeling.${value}`) }))}
                value={log.feeling}
                onChange={(feeling) =>
                    void account.write("PATCH /logs/:id", { id: log.id, feeling }).catch(showFailure)
                }
            />
        </Card>
    );
}
