import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import icon from "@/assets/icon.png";
import { SignInForm } from "@/components/entry/sign_in_form";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { Screen } from "@/components/general/screen";
import { PasskeySignIn } from "@/components/passkeys/passkey_sign_in";
import { radius, sizes } from "@/styles/theme";

export default function Welcome() {
    const { t } = useTranslation(["auth", "common"]);
    return (
        <Screen
            title={t("welcome.title")}
            subtitle={t("welcome.subtitle")}
            right={<Image source={icon} accessibilityLabel={t("common:appName")} style={styles.icon} />}
        >
            <RowCard>
                <Row iconColor="primary" icon="calendar-check" label={t("welcome.programs")} />
                <Row iconColor="primary" icon="circle-play" label={t("welcome.player")} />
                <Row iconColor="primary" icon="fire" label={t("welcome.streak")} />
            </RowCard>
            <SignInForm />
            <PasskeySignIn />
        </Screen>
    );
}

const styles = StyleSheet.create({
    icon: { width: sizes.touch, height: sizes.touch, borderRadius: radius.card },
});
