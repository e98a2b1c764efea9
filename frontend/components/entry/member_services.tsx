import type { ComponentType } from "react";
import { AchievementAnnouncer } from "@/components/achievements/announcer";
import { HealthService } from "@/components/activity/health_service";
import { BillingService } from "@/components/billing/billing_service";
import { PublishedPrefetch } from "@/components/recipes/published";
import { PhotoService } from "@/components/photos/photo_service";
import { NotificationService } from "@/components/workout/notification_service";
import { WorkoutSaver } from "@/components/workout/workout_saver";
import { LapseWatch } from "@/components/home/lapse_watch";
import { useAccount } from "@/state/hooks";
import { useRetryFailedReads } from "@/state/reads/use_retry_failed_reads";

/** What runs beside the screens while a member is in the app. Each draws nothing of its own. */
const SERVICES: Record<string, ComponentType> = {
    LapseWatch,
    NotificationService,
    WorkoutSaver,
    PhotoService,
    BillingService,
    HealthService,
    AchievementAnnouncer,
    PublishedPrefetch,
};

export function MemberServices() {
    useRetryFailedReads(useAccount());
    return Object.entries(SERVICES).map(([name, Service]) => <Service key={name} />);
}
