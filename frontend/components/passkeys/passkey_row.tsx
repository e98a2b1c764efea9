import type { Passkey } from "@fitness/core/contract/endpoints/passkeys";
import type { Instant } from "@fitness/core/time/instants";
import { localDate } from "@fitness/core/time/zones";
import { useTranslation } from "react-i18next";
import { ask } from "@/util/ask";
import { IconButton } from "@/components/general/icon_button";
import { Row } from "@/components/general/row";
import { showFailure } from "@/components/general/show_failure";
import { useAccount, useUser } from "@/state/hooks";
import { formatDate } from "@/util/format";

export function PasskeyRow({ passkey, onRemoved }: { passkey: Passkey; onRemoved: () => void }) {
    const { t } = useTranslation("passkeys");
    const { call } = useAccount();
    const { timezone } = useUser();
    const { id, name, createdAt, lastUsedAt } = passkey;
    const on = (time: Instant) => ({ date: formatDate(localDate(time, timezone), "withYear") });

    async function remove() {
        const choices = [{ label: t("remove"), value: true, variant: "danger" }] as const;
        if (!(await ask({ title: t("removeAsk"), message: t("removeMessage"), choices }))) return;
        await call("DELETE /auth/passkeys/:id", { id }).then(onRemoved, showFailure);
    }

    return (
        <Row
            icon="key"
            iconColor="primary"
            label={name}
            detail={[t("addedOn", on(createdAt)), lastUsedAt && t("usedOn", on(lastUsedAt))]
                .filter(Boolean)
                .join("\n")}
            right={
                <IconButton icon="trash" color="danger" label={t("removeNamed", { name })} onPress={remove} />
            }
        />
    );
}
