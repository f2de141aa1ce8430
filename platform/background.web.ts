/** A browser runs nothing in the background. */
export const defineBackgroundRefresh = (_refresh: () => Promise<void>) => {};

export const wantBackgroundRefresh = async (_wanted: boolean) => {};
