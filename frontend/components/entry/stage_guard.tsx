import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { Gate } from "@/components/gate/gate";
import { useCurrentAccount } from "@/state/current_account";
import { AccountContext } from "@/state/hooks";
import { useStage } from "@/state/stage";
import { FirstSync } from "./first_sync";

const OPEN_TO_ALL = ["+not-found"];
/** Onboarding comes before any subscription, and the tabs gate their own screens. */
const UNGATED = ["onboarding", "(tabs)"];

type Props = { route: string; children: ReactNode };

/** Round every root route. One that is not named here is for members, so a new route starts out closed. */
export function StageGuard({ route, children }: Props) {
    const { account } = useCurrentAccount();
    const stage = useStage(account);
    if (OPEN_TO_ALL.includes(route)) return children;
    if (stage === "starting") return null;
    if (!account) return route === "welcome" ? children : <Redirect href="/welcome" />;
    if (stage === "fetching") return <FirstSync account={account} />;
    if (stage === "onboarding" && route !== "onboarding") return <Redirect href="/onboarding" />;
    if (stage === "permissions" && route !== "permissions") return <Redirect href="/permissions" />;
    if (stage === "member" && route === "onboarding") return <Redirect href="/permissions" />;
    if (route === "welcome") return <Redirect href="/" />;
    return (
        <AccountContext key={account.userId} value={account}>
            {UNGATED.includes(route) ? children : <Gate route={route}>{children}</Gate>}
        </AccountContext>
    );
}
