/** AsyncStorage in memory. `before` runs ahead of each operation, and can throw to make it fail. */
export function memoryStore(
    values = new Map<string, string>(),
    before = (_operation: string, _key?: string) => {},
) {
    return {
        values,
        async getItem(key) {
            before("get", key);
            return values.get(key) ?? null;
        },
        async setItem(key, value) {
            before("set", key);
            values.set(key, value);
        },
        async getAllKeys() {
            before("keys");
            return [...values.keys()];
        },
        async multiGet(keys) {
            before("get");
            return keys.map((key) => [key, values.get(key) ?? null]);
        },
        async multiRemove(keys) {
            before("remove");
            for (const key of keys) values.delete(key);
        },
    };
}
