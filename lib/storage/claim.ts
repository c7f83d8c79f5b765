/** Resolves once this copy of the app is the only one using its storage, as on a phone it is. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}
