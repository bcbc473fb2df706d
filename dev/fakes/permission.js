/** Starts as `undetermined`. A request grants it, unless `setPermission('denied')` was called. */
export function createPermission() {
    let permission = 'undetermined';

    return {
        getPermission: async () => permission,
        async requestPermission() {
            permission = permission === 'denied' ? 'denied' : 'granted';
            return permission;
        },
        setPermission(nextPermission) {
            permission = nextPermission;
        },
    };
}
