import { MEDIA_KEY_HEADER } from "@fitness/core/content/media_address";
import type { Entitlement } from "@fitness/core/contract/entitlement";
import type { User } from "@fitness/core/contract/user";
import type { MemberData, Row, Table, TableName } from "@fitness/core/sync/tables";
import { found } from "@fitness/core/refusal";
import { lastKnownEntitlementAt, opensApp } from "@fitness/core/access/entitlement";
import type { PlainDate } from "@fitness/core/time/dates";
import { localDate } from "@fitness/core/time/zones";
import { unitOf, type Unit } from "@fitness/core/units";
import { createContext, use, useMemo } from "react";
import { Platform } from "react-native";
import { useStore, type StoreApi } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { API_URL } from "@/api/address";
import type { Account } from "./account";
import { useClock } from "./clock";
import type { MemberState } from "./member_store";
import type { PlayerState } from "./player_store";
import type { Content } from "./view";

/** Provided round every screen of a signed-in member, once her data is on the phone. */
export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
    return found(use(AccountContext), "account");
}

/** Provided by `ScreenStores`. Outside a screen, the hooks read the account's own stores. */
export const ScreenStoresContext = createContext<{
    member: StoreApi<MemberState>;
    player: StoreApi<PlayerState>;
} | null>(null);

export function useMemberState<Value>(select: (state: MemberState) => Value): Value {
    const { member } = useAccount();
    return useStore(use(ScreenStoresContext)?.member ?? member, select);
}

/** `select` must return a stored value or a primitive; derive lists with `useMemo`. */
export function useMember<Value>(select: (data: MemberData) => Value): Value {
    return useMemberState(({ data }) => select(found(data, "account")));
}

export function useUser(): User {
    return useMember(useShallow((data) => data.user));
}

export function useWeightUnit(): Unit {
    return useMember((data) => unitOf("weight", data.user.unitSystem));
}

export function useTable<Name extends TableName>(name: Name): Table<Name> {
    return useMember((data) => data.tables[name]);
}

export function useRows<Name extends TableName>(name: Name): Row<Name>[] {
    const table = useTable(name);
    return useMemo(() => Object.values(table), [table]);
}

export function useContent(): Content {
    return useMemberState((state) => state.content);
}

export function useToday(): PlainDate {
    const timezone = useMember((data) => data.user.timezone);
    return useClock((clock) => localDate(clock.now, timezone));
}

export function useEntitlement(): Entitlement {
    const entitlement = useMember((data) => data.entitlement);
    return useClock(useShallow((clock) => lastKnownEntitlementAt(entitlement, clock.now)));
}

export function useHasAccess(): boolean {
    return opensApp(useEntitlement().status);
}

const useMediaKey = () => useMemberState((state) => state.snapshot?.mediaKey ?? "");

/** An address that opens content media by itself. It changes every week, so what is cached takes `useMediaSource`. */
export function useMediaUrl(url: string | null | undefined): string | undefined {
    const key = useMediaKey();
    if (!url) return undefined;
    return url.startsWith("/") ? `${API_URL}${url}?key=${encodeURIComponent(key)}` : url;
}

export type MediaSource = { uri: string; headers?: Record<string, string> };

/** Content media for an image or a player. A phone caches by address, so there the key goes in a header. */
export function useMediaSource(url: string | null | undefined): MediaSource | undefined {
    const key = useMediaKey();
    const uri = useMediaUrl(url);
    if (!uri) return undefined;
    // A browser's own elements cannot send a header, and no other site may see the key.
    if (Platform.OS === "web" || !url?.startsWith("/")) return { uri };
    return { uri: API_URL + url, headers: { [MEDIA_KEY_HEADER]: key } };
}
