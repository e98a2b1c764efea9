import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "@/components/general/button";
import { Text } from "@/components/general/text";
import { TextField } from "@/components/general/text_field";
import { toast } from "@/components/general/toast";
import { publicCall, session } from "@/state/current_account";
import { addressAwaitingCode, forgetSentCode, rememberSentCode } from "@/state/sent_code";
import { codeOf, messageOf } from "@/util/failure";

export function SignInForm() {
    const { t } = useTranslation("auth");
    const [email, setEmail] = useState("");
    const [code, setCode] = useState("");
    const [codeSent, setCodeSent] = useState(false);
    const [busy, setBusy] = useState(false);
    const [error, setError] = useState<string>();

    useEffect(() => {
        void addressAwaitingCode().then((address) => {
            if (!address) return;
            setEmail(address);
            setCodeSent(true);
        });
    }, []);

    async function attempt(action: () => Promise<void>, ifMalformed: string) {
        if (busy) return;
        setBusy(true);
        setError(undefined);
        await action().catch((failure) =>
            setError(codeOf(failure) === "invalid" ? ifMalformed : messageOf(failure)),
        );
        setBusy(false);
    }

    const requestCode = () =>
        attempt(async () => {
            await publicCall("POST /auth/otp/request", { email });
            rememberSentCode(email);
            if (codeSent) toast(t("welcome.sentAgain"));
            setCodeSent(true);
        }, t("welcome.badEmail"));

    const verify = () =>
        attempt(
            async () => session.begin(await publicCall("POST /auth/otp/verify", { email, code })),
            t("welcome.badCode"),
        );

    function changeEmail() {
        forgetSentCode();
        setCodeSent(false);
        setCode("");
        setError(undefined);
    }

    if (!codeSent) {
        return (
            <>
                <TextField
                    label={t("welcome.email")}
                    keypad="email"
                    value={email}
                    onChangeText={setEmail}
                    onSubmitEditing={requestCode}
                    error={error}
                />
                <Button label={t("welcome.sendCode")} busy={busy} onPress={requestCode} />
            </>
        );
    }
    return (
        <>
            <Text>{t("welcome.sentTo", { email: email.trim() })}</Text>
            <TextField
                key="code"
                label={t("welcome.code")}
                keypad="code"
                autoFocus
                value={code}
                onChangeText={setCode}
                onSubmitEditing={verify}
                error={error}
            />
            <Button label={t("welcome.signIn")} busy={busy} onPress={verify} />
            <ButtonRow>
                <Button variant="text" label={t("welcome.sendAgain")} onPress={requestCode} />
                <Button variant="text" label={t("welcome.changeEmail")} onPress={changeEmail} />
            </ButtonRow>
        </>
    );
}
