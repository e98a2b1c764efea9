/** A browser cannot wake a closed page. */
export async function scheduleBackgroundSync(): Promise<void> {}
