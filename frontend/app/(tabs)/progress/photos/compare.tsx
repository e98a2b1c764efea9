import { firstComparison, timelineOf } from "@fitness/core/body/photos";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { Comparison } from "@/components/photos/comparison";
import { useRows } from "@/state/hooks";

export default function ComparePhotos() {
    const { t } = useTranslation("body");
    const rows = useRows("photos");
    const photos = useMemo(() => timelineOf(rows).flatMap((day) => day.photos), [rows]);
    const opening = firstComparison(photos);
    return (
        <Screen title={t("photos.compare")} back="/progress/photos">
            {opening ? (
                <Comparison photos={photos} opening={opening} />
            ) : (
                <EmptyState icon="images" title={t("photos.needTwo")} />
            )}
        </Screen>
    );
}
