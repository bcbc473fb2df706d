export const SEED_USERNAMES = { robin: 'robin.vale', mara: 'mara.okafor', jonas: 'jonas.lind', priya: 'priya.raman' };
export const SEED_PASSWORD = 'paper-lantern-42';
