export async function seedCompose(sessions) {}
