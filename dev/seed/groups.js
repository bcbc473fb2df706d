export async function seedGroups(sessions) {}
