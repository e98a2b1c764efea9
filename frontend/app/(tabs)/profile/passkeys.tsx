import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { LoadState } from "@/components/general/load_state";
import { RowCard } from "@/components/general/row_card";
import { Screen } from "@/components/general/screen";
import { AddPasskey } from "@/components/passkeys/add_passkey";
import { PasskeyRow } from "@/components/passkeys/passkey_row";
import { useRead } from "@/state/reads/use_read";

export default function Passkeys() {
    const { t } = useTranslation("passkeys");
    const { value, error, refresh } = useRead("GET /auth/passkeys", {});

    function content() {
        if (error || !value)
            return <LoadState failedTitle={t("notLoaded")} error={error} onRetry={refresh} />;
        return (
            <>
                {value.items.length === 0 ? (
                    <EmptyState icon="key" title={t("empty")} message={t("emptyMessage")} />
                ) : (
                    <RowCard>
                        {value.items.map((passkey) => (
                            <PasskeyRow key={passkey.id} passkey={passkey} onRemoved={refresh} />
                        ))}
                    </RowCard>
                )}
                <AddPasskey onAdded={refresh} />
            </>
        );
    }

    return (
        <Screen title={t("title")} subtitle={t("subtitle")} back="/profile">
            {content()}
        </Screen>
    );
}
