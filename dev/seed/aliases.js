export async function seedAliases(sessions) {}
