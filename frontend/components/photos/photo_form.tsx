import type { Pose } from "@fitness/core/body/photos";
import { POSES } from "@fitness/core/content_kinds";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { PastDateField, pastDateProblem } from "@/components/body/past_date_field";
import { Button } from "@/components/general/button";
import { ChipGroup } from "@/components/general/chip_group";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { privateFiles } from "@/services/private_files";
import { useAccount, useToday, useUser } from "@/state/hooks";
import { useLeaveGuard } from "@/components/general/use_leave_guard";
import { PhotoSource } from "./photo_source";

export function PhotoForm() {
    const { t } = useTranslation("body");
    const uploads = useAccount().photoUploads;
    const { timezone } = useUser();
    const today = useToday();
    const [uri, setUri] = useState<string>();
    const [date, setDate] = useState(today);
    const [pose, setPose] = useState<Pose>("front");
    const [saving, setSaving] = useState(false);
    const leave = useLeaveGuard(uri !== undefined, "/progress/photos");
    useEffect(() => (uri ? () => privateFiles.dropTemporary(uri) : undefined), [uri]);

    async function save(croppedUri: string) {
        setSaving(true);
        await uploads.add(croppedUri, { date, pose, timezone }).then(leave, (error) => {
            showFailure(error);
            setSaving(false);
        });
    }

    return (
        <Screen
            title={t("photos.add")}
            subtitle={t("photos.cropped")}
            back="/progress/photos"
            footer={
                uri && (
                    <Button
                        label={t("photos.save")}
                        busy={saving}
                        disabled={Boolean(pastDateProblem(date, today))}
                        onPress={() => save(uri)}
                    />
                )
            }
        >
            <PhotoSource uri={uri} onChange={setUri} />
            <ChipGroup
                showLabel
                layout="fill"
                label={t("photos.poseLabel")}
                options={POSES.map((value) => ({ value, label: t(`photos.pose.${value}`) }))}
                value={pose}
                onChange={setPose}
            />
            <PastDateField value={date} onChange={setDate} />
        </Screen>
    );
}
