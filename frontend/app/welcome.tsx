import { useTranslation } from "react-i18next";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { SignInForm } from "@/components/entry/sign_in_form";
import { WelcomePicture } from "@/components/entry/welcome_picture";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { PasskeySignIn } from "@/components/passkeys/passkey_sign_in";

export default function Welcome() {
    const { t } = useTranslation("auth");
    const insets = useSafeAreaInsets();
    return (
        <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
            <Screen title={t("welcome.title")} banner={<WelcomePicture statusBarHeight={insets.top} />}>
                <Text style={{ flexGrow: 1 }}>{t("welcome.subtitle")}</Text>
                <SignInForm />
                <PasskeySignIn />
                <Text variant="caption" center>
                    {t("welcome.newHere")}
                </Text>
            </Screen>
        </SafeAreaInsetsContext>
    );
}
