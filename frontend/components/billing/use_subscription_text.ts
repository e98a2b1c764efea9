import { expiryMeaning } from "@fitness/core/access/entitlement";
import { localDate } from "@fitness/core/time/zones";
import { useTranslation } from "react-i18next";
import { useClock } from "@/state/clock";
import { useEntitlement, useMember } from "@/state/hooks";
import { formatDate } from "@/util/format";

/** Her subscription in words, such as "Active" and "Renews on 8 Apr 2027". */
export function useSubscriptionText(): { status: string; detail?: string } {
    const { t } = useTranslation("billing");
    const entitlement = useEntitlement();
    const timezone = useMember((data) => data.user.timezone);
    const meaning = useClock((clock) => expiryMeaning(entitlement, clock.now));
    const date = entitlement.expiresAt && formatDate(localDate(entitlement.expiresAt, timezone), "withYear");
    return {
        status: t(`status.${entitlement.status}`),
        detail: meaning && t(`expiry.${meaning}`, { date }),
    };
}
