import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { leavePlayer } from "./leave";

type Props = { startNote: string | null; onConfirm: () => void };

/** Comes before her very first workout, and before the first of a program that has a note on when to start. */
export function BeforeYouStart({ startNote, onConfirm }: Props) {
    const { t } = useTranslation("workout");
    return (
        <Screen title={t("safety.title")} back banner={null}>
            {startNote && (
                <Card title={t("safety.whenToStart")}>
                    <Text>{startNote}</Text>
                </Card>
            )}
            <RowCard>
                <Row icon="hand" iconColor="primary" label={t("safety.pain")} />
                <Row icon="stethoscope" iconColor="primary" label={t("safety.clinician")} />
            </RowCard>
            <Button label={t(startNote ? "safety.confirm" : "safety.accept")} onPress={onConfirm} />
            {startNote && <Button variant="text" label={t("safety.notYet")} onPress={leavePlayer} />}
        </Screen>
    );
}
