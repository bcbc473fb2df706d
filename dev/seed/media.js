export async function seedMedia(sessions) {}
