import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { Screen } from "@/components/general/screen";
import { usePlayer } from "@/state/workout_under_way";

export function SafetyNote() {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    return (
        <Screen title={t("safety.title")} back banner={null}>
            <RowCard>
                <Row icon="hand" iconColor="primary" label={t("safety.pain")} />
                <Row icon="stethoscope" iconColor="primary" label={t("safety.clinician")} />
            </RowCard>
            <Button label={t("safety.accept")} onPress={() => player.prefer({ readSafetyNote: true })} />
        </Screen>
    );
}
