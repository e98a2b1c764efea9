import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Field } from "@/components/general/field";
import { availabilityFor } from "@/services/passkeys/availability";
import { tokensByPasskey } from "@/services/passkeys/ceremonies";
import { publicCall, session } from "@/state/current_account";
import { messageOf } from "@/util/failure";
import { usePasskeyDomain } from "./use_passkey_domain";

/** Shows only where it can work. */
export function PasskeySignIn() {
    const { t } = useTranslation("passkeys");
    const domain = usePasskeyDomain();
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState<string>();
    if (!domain || !availabilityFor(domain).usable) return null;

    async function signIn() {
        setBusy(true);
        setError(undefined);
        await tokensByPasskey(publicCall)
            .then((tokens) => (tokens ? session.begin(tokens) : setError(t("notSignedIn"))))
            .catch((failure) => setError(messageOf(failure)));
        setBusy(false);
    }

    return (
        <Field error={error}>
            <Button variant="text" label={t("signIn")} busy={busy} onPress={signIn} />
        </Field>
    );
}
