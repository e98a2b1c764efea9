import type { Settings } from "@fitness/core/contract/user";
import { Card } from "@/components/general/card";
import { Rows } from "@/components/general/row";
import { useAccount, useUser } from "@/state/hooks";
import { showFailure } from "@/util/failure";
import { LeaderboardSwitch, UnitsSelect } from "./preference_rows";

/** The settings that take effect as she touches them. */
export function Preferences() {
    const account = useAccount();
    const user = useUser();
    const change = (settings: Partial<Settings>) => account.write("PATCH /me", settings).catch(showFailure);
    return (
        <Card>
            <Rows>
                <UnitsSelect value={user.unitSystem} onChange={(unitSystem) => change({ unitSystem })} />
                <LeaderboardSwitch
                    value={user.leaderboardOptIn}
                    onChange={(leaderboardOptIn) => change({ leaderboardOptIn })}
                />
            </Rows>
        </Card>
    );
}
