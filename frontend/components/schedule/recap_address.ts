/** A finished program's recap lies over the tabs. */
export const recapAddress = (scheduleId: string) =>
    ({ pathname: "/recap/[id]", params: { id: scheduleId } }) as const;
