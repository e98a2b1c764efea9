import { useTranslation } from "react-i18next";
import { SignInForm } from "@/components/entry/sign_in_form";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Screen } from "@/components/general/screen";
import { PasskeySignIn } from "@/components/passkeys/passkey_sign_in";

export default function Welcome() {
    const { t } = useTranslation("auth");
    return (
        <Screen title={t("welcome.title")} subtitle={t("welcome.subtitle")}>
            <Card>
                <Rows>
                    <Row icon="calendar-check" label={t("welcome.programs")} />
                    <Row icon="circle-play" label={t("welcome.player")} />
                    <Row icon="fire" label={t("welcome.streak")} />
                </Rows>
            </Card>
            <SignInForm />
            <PasskeySignIn />
        </Screen>
    );
}
