import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '~/components/Button';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { formatBytes } from '~/global/i18n/formatters';
import { spacing } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSnackbar } from '~/hooks/useSnackbar';
import { useWindowLayout } from '~/hooks/useWindowLayout';
import { clearFileCache } from '~/store/actions/files';
import { useGetLocalFileUsageQuery } from '~/store/queries/files';

export default function LocalMediaSection() {
    const { t } = useTranslation('files');
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const { hasLargeText } = useWindowLayout();
    const { cachedBytes = 0, keptBytes = 0 } = useGetLocalFileUsageQuery().data ?? {};
    const clearing = useAsyncAction(
        async () => {
            await dispatch(clearFileCache());
            showSnackbar({ message: t('localMedia.cleared', { size: formatBytes(cachedBytes) }) });
        },
        { area: 'files', showsSnackbar: true },
    );

    const clearButton = (
        <Button
            variant="tonal"
            size="small"
            label={t('localMedia.clear')}
            disabled={cachedBytes === 0}
            isBusy={clearing.isBusy}
            onPress={clearing.run}
            style={hasLargeText && styles.stackedButton}
        />
    );
    return (
        <ListSection title={t('localMedia.title')} footer={t('localMedia.footer')}>
            <ListRow
                icon="tray-arrow-down"
                title={t('localMedia.cached')}
                subtitle={formatBytes(cachedBytes)}
                trailing={!hasLargeText && clearButton}
            />
            {hasLargeText && clearButton}
            <ListRow icon="cellphone-lock" title={t('localMedia.kept')} subtitle={formatBytes(keptBytes)} />
        </ListSection>
    );
}

const styles = StyleSheet.create({
    stackedButton: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
