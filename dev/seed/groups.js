import { createGroup, promoteMember } from '~/global/groups/groups';

export async function seedGroups({ robin, mara, jonas }) {
    const { conversationId } = await createGroup(robin, { name: 'Ridge walkers', addresses: [jonas.address, mara.address] });
    await promoteMember(robin, conversationId, jonas.accountId);
    await createGroup(mara, { name: 'Book club', addresses: [robin.address, jonas.address] });
}
