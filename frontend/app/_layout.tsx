import "@/locales/i18n";
import { Stack } from "expo-router";
import { useEffect } from "react";
import { FailedApp, FailedScreen } from "@/components/crash/failed_screen";
import { AfterFirstFrame } from "@/components/general/after_first_frame";
import { MemberServices } from "@/components/entry/member_services";
import { StageGuard } from "@/components/entry/stage_guard";
import { AppFrame } from "@/components/general/app_frame";
import { dismissOverlays } from "@/components/general/overlays";
import { ScreenBanner } from "@/components/general/screen";
import { ForegroundSync } from "@/components/sync/foreground_sync";
import { SyncBanner } from "@/components/sync/sync_banner";
import { crashReports } from "@/services/crash_reports";
import { runClock } from "@/state/clock";
import { session, useCurrentAccount } from "@/state/current_account";
import { AccountContext } from "@/state/hooks";
import { useStage } from "@/state/stage";
import { untilForeground } from "@/util/foreground";

// Begun before the first render, so that storage is read while the router starts.
void session.restoreOrWelcome(untilForeground);
crashReports.start();
// A toast or a question, and what its button would do, belong to the member who was signed in.
session.store.subscribe(({ userId }, before) => userId !== before.userId && dismissOverlays());

export const ErrorBoundary = FailedApp;
export const unstable_settings = { screenErrorBoundary: FailedScreen };

export default function RootLayout() {
    const { account } = useCurrentAccount();
    const stage = useStage(account);
    const member = stage === "member" || stage === "permissions" ? account : null;
    useEffect(() => runClock(), []);

    return (
        <AppFrame ready={stage !== "starting"}>
            <AccountContext value={member ?? null}>
                <ScreenBanner value={member && <SyncBanner />}>
                    <Stack
                        screenOptions={{ headerShown: false }}
                        screenLayout={({ route, children }) => (
                            <StageGuard route={route.name}>{children}</StageGuard>
                        )}
                    />
                </ScreenBanner>
                {account && stage !== "starting" && (
                    <AfterFirstFrame>
                        <ForegroundSync account={account} />
                        {member && <MemberServices key={member.userId} />}
                    </AfterFirstFrame>
                )}
            </AccountContext>
        </AppFrame>
    );
}
