import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Field } from "@/components/general/field";
import { toast } from "@/components/general/toast";
import { availabilityFor } from "@/services/passkeys/availability";
import { addPasskey } from "@/services/passkeys/ceremonies";
import { useAccount } from "@/state/hooks";
import { messageOf } from "@/util/failure";
import { usePasskeyDomain } from "./use_passkey_domain";

const DEVICE = Platform.select({ ios: "ios", android: "android", default: "web" } as const);

/** The button, or why there is none. */
export function AddPasskey({ onAdded }: { onAdded: () => Promise<void> }) {
    const { t } = useTranslation("passkeys");
    const { call } = useAccount();
    const domain = usePasskeyDomain();
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState<string>();

    async function add() {
        setBusy(true);
        setError(undefined);
        await addPasskey(call, t(`device.${DEVICE}`))
            .then((added) => (added ? onAdded().then(() => toast(t("added"))) : setError(t("notAdded"))))
            .catch((failure) => setError(messageOf(failure)));
        setBusy(false);
    }

    if (domain === undefined) return null;
    const { usable, address } = domain ? availabilityFor(domain) : { usable: false, address: undefined };
    if (!usable) return <Banner message={address ? t("elsewhere", { address }) : t("unavailable")} />;
    return (
        <Field error={error}>
            <Button label={t("add")} busy={busy} onPress={add} />
        </Field>
    );
}
