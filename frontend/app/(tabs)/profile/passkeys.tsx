import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { EmptyState } from "@/components/general/empty_state";
import { Loading } from "@/components/general/loading";
import { Rows } from "@/components/general/row";
import { Screen } from "@/components/general/screen";
import { AddPasskey } from "@/components/passkeys/add_passkey";
import { PasskeyRow } from "@/components/passkeys/passkey_row";
import { useFetched } from "@/state/use_fetched";
import { messageOf } from "@/util/failure";

export default function Passkeys() {
    const { t } = useTranslation(["passkeys", "common"]);
    const { value, error, refresh } = useFetched("GET /auth/passkeys", {});

    function content() {
        if (error) {
            const action = { label: t("common:retry"), onPress: refresh };
            return (
                <EmptyState icon="key" title={t("notLoaded")} message={messageOf(error)} action={action} />
            );
        }
        if (!value) return <Loading />;
        return (
            <>
                {value.items.length === 0 ? (
                    <EmptyState icon="key" title={t("empty")} message={t("emptyMessage")} />
                ) : (
                    <Card>
                        <Rows>
                            {value.items.map((passkey) => (
                                <PasskeyRow key={passkey.id} passkey={passkey} onRemoved={refresh} />
                            ))}
                        </Rows>
                    </Card>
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
