export async function seedVault(sessions) {}
