import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import type { IconName } from "@/components/general/icon";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";

type Props = {
    title: string;
    subtitle: string;
    reasons: { icon: IconName; label: string; detail: string }[];
    /** What saying no means for her. */
    otherwise: string;
    action: string;
    request: () => Promise<unknown>;
    onDone: () => void;
};

/** Says why before the system asks. Whatever she answers, the way goes on. */
export function PermissionStep({ title, subtitle, reasons, otherwise, action, request, onDone }: Props) {
    const { t } = useTranslation("activity");
    const [asking, setAsking] = useState(false);

    async function askSystem() {
        setAsking(true);
        await request().catch(showFailure);
        onDone();
    }

    return (
        <Screen
            title={title}
            subtitle={subtitle}
            footer={
                <>
                    <Button label={action} busy={asking} onPress={askSystem} />
                    <Button
                        variant="text"
                        label={t("permissions.notNow")}
                        disabled={asking}
                        onPress={onDone}
                    />
                </>
            }
        >
            <RowCard>
                {reasons.map((reason) => (
                    <Row key={reason.icon} iconColor="primary" {...reason} />
                ))}
            </RowCard>
            <Text variant="caption">{otherwise}</Text>
        </Screen>
    );
}
