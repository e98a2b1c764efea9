import type { ComponentType } from "react";
import { BillingService } from "@/components/billing/billing_service";

/** What runs beside the screens while a member is in the app. Each draws nothing of its own. */
const SERVICES: Record<string, ComponentType> = { BillingService };

export function MemberServices() {
    return Object.entries(SERVICES).map(([name, Service]) => <Service key={name} />);
}
