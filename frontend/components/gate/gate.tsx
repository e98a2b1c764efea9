import { opensApp } from "@fitness/core/access/entitlement";
import { router } from "expo-router";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openManage } from "@/components/billing/open_manage";
import { Banner } from "@/components/general/banner";
import { EmptyState } from "@/components/general/empty_state";
import { Screen, ScreenBanner } from "@/components/general/screen";
import { useEntitlement, useMember } from "@/state/hooks";
import { ScreenStores } from "@/state/screen_stores";
import { useWorkoutUnderWay } from "@/state/workout_under_way";
import { Lock } from "./lock";
import { accessOf } from "./screen_access";

function EditorsOnly() {
    const { t } = useTranslation("billing");
    return (
        <Screen testID="editors-only">
            <EmptyState
                icon="lock"
                title={t("gate.editorsOnly")}
                action={{ label: t("gate.toProfile"), onPress: () => router.dismissTo("/profile") }}
            />
        </Screen>
    );
}

/** A change of status never ends a workout, nor shows a banner over one. */
function WorkoutGate({ lapsed, children }: { lapsed: boolean; children: ReactNode }) {
    return useWorkoutUnderWay() || !lapsed ? children : <Lock />;
}

type Props = { route: string; children: ReactNode };

/** Round every screen, however she came to it. A locked screen is never mounted, so it fetches nothing. */
export function Gate(props: Props) {
    return (
        <ScreenStores>
            <Access {...props} />
        </ScreenStores>
    );
}

function Access({ route, children }: Props) {
    const { t } = useTranslation("billing");
    const access = accessOf(route);
    const { status } = useEntitlement();
    const role = useMember((data) => data.user.role);
    const sharedBanner = use(ScreenBanner);
    const lapsed = !opensApp(status);

    if (access === "workout") return <WorkoutGate lapsed={lapsed}>{children}</WorkoutGate>;
    if (access === "editor" && role !== "editor") return <EditorsOnly />;
    if (access === "subscriber" && lapsed) return <Lock />;

    const banners = (
        <>
            {access === "history" && lapsed && (
                <Banner
                    testID="lock-banner"
                    icon="lock"
                    message={t("gate.readOnly")}
                    action={{ label: t("gate.seePlans"), onPress: () => router.push("/paywall") }}
                />
            )}
            {status === "grace" && (
                <Banner
                    testID="grace-banner"
                    tone="danger"
                    message={t("gate.grace")}
                    action={{ label: t("gate.fixPayment"), onPress: openManage }}
                />
            )}
            {sharedBanner}
        </>
    );
    return <ScreenBanner value={banners}>{children}</ScreenBanner>;
}
