import { useTranslation } from 'react-i18next';

import { getErrorText } from '~/global/i18n/errorText';

import EmptyState from './EmptyState';

/** Shows `message`, or else the text of `error`, in place of content that failed to load. */
export default function ErrorState({ error, area, title, message, onRetry, ...stateProps }) {
    const { t } = useTranslation();

    return (
        <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title={title ?? t('errorState.title')}
            message={message ?? getErrorText(error, area)}
            actionLabel={t('actions.retry')}
            actionIcon="refresh"
            onAction={onRetry}
            {...stateProps}
        />
    );
}
