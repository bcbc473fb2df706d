import { createAlias, setAliasActive } from '~/global/aliases/aliases';

export async function seedAliases({ robin }) {
    const prizeDraw = await createAlias(robin, { label: 'Prize draw' });
    await setAliasActive(robin, prizeDraw.id, false);
    await createAlias(robin, { label: 'Shopping', autoDisable: 'week' });
    await createAlias(robin, { label: 'Newsletters' });
    await createAlias(robin, { label: 'Travel' });
}
