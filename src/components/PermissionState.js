import { useTranslation } from 'react-i18next';

import { useServices } from '~/hooks/useServices';

import Button from './Button';
import EmptyState from './EmptyState';

/** Explains a denied permission, with a way to the system settings and an optional alternative. */
export default function PermissionState({ fallbackLabel, onFallback, children, ...stateProps }) {
    const { t } = useTranslation();
    const { linking } = useServices();

    return (
        <EmptyState tone="warning" actionLabel={t('actions.openSettings')} onAction={linking.openSettings} {...stateProps}>
            {Boolean(fallbackLabel) && <Button variant="text" label={fallbackLabel} onPress={onFallback} />}
            {children}
        </EmptyState>
    );
}
