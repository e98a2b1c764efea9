import "@/locales/i18n";
import { Stack } from "expo-router";
import { AppFrame } from "@/components/general/app_frame";

export default function RootLayout() {
    return (
        <AppFrame>
            <Stack screenOptions={{ headerShown: false }} />
        </AppFrame>
    );
}
