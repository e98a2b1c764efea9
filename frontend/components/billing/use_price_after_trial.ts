import { skipToken, useQuery } from "@tanstack/react-query";
import { storefront } from "@/services/billing/storefront";
import { fetchPrice, rememberedPrice } from "@/state/billing/price_after_trial";
import { useAccount, useEntitlement } from "@/state/hooks";
import { priceOf } from "./prices";

/** Such as "$59.99 a year". Undefined unless she is in a trial that will renew, at a price that the store has told us. */
export function usePriceAfterTrial(): string | undefined {
    const account = useAccount();
    const { client } = account.reads;
    const { status, willRenew, expiresAt } = useEntitlement();
    const endsAt = status === "trial" && willRenew ? expiresAt : null;
    const { data: price } = useQuery(
        {
            queryKey: ["price after trial", endsAt],
            queryFn: endsAt
                ? async ({ queryKey }) => {
                      client.setQueryData(queryKey, await rememberedPrice(account, endsAt));
                      return fetchPrice(storefront, account, endsAt);
                  }
                : skipToken,
            // She changes her plan in the store's own app.
            refetchOnWindowFocus: true,
        },
        client,
    );
    return price ? priceOf(price) : undefined;
}
