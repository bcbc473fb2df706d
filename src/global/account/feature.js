export const accountFeature = {
    syncHandlers: {
        account: (session, transaction, { entity }) => entity && session.cache.set('account', entity),
    },
};
