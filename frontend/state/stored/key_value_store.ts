/** The part of AsyncStorage that we use. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    multiRemove(keys: readonly string[]): Promise<void>;
}

export async function keysUnder(store: KeyValueStore, prefix: string): Promise<string[]> {
    return (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
}
