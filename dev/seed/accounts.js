export const SEED_USERNAMES = { robin: 'robin.vale', mara: 'mara.okafor', jonas: 'jonas.lind' };
export const SEED_PASSWORD = 'paper-lantern-42';
