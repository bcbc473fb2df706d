import { i18n, NAMESPACES } from './index';

/**
 * Returns the user-facing text for `error.code`, interpolated with `error.details`.
 * The `preferredNamespace` is searched first. An unknown code gives a generic text, never the exception's message.
 */
export function getErrorText(error, preferredNamespace = 'common') {
    return i18n.t([`errors.${error?.code}`, 'errors.unknown'], {
        ns: [preferredNamespace, ...NAMESPACES],
        count: error?.details?.count,
        replace: { ...error?.details },
    });
}
