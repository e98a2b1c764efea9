import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { AppFrame } from "@/components/general/app_frame";
import { Button } from "@/components/general/button";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { crashReports } from "@/services/crash_reports";

function Failure({ error, retry, children }: PropsWithChildren<ErrorBoundaryProps>) {
    const { t } = useTranslation(["crash", "common"]);
    useEffect(() => crashReports.screenFailed(error), [error]);
    return (
        <Screen banner={null}>
            <EmptyState icon="bandage" title={t("title")} message={t("message")} />
            <Button label={t("common:retry")} onPress={retry} />
            {children}
        </Screen>
    );
}

/** Stands in for a screen that threw. The tabs and the screens beneath it live on. */
export function FailedScreen(props: ErrorBoundaryProps) {
    const { t } = useTranslation(["crash", "common"]);
    const way = router.canGoBack()
        ? { label: t("common:back"), onPress: router.back }
        : { label: t("home"), onPress: () => router.replace("/") };
    return (
        <Failure {...props}>
            <Button variant="outline" {...way} />
        </Failure>
    );
}

/** For a failure in a layout, which takes the navigator and the app's frame with it. */
export function FailedApp(props: ErrorBoundaryProps) {
    return (
        <AppFrame>
            <Failure {...props} />
        </AppFrame>
    );
}
