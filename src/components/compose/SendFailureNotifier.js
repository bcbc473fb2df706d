import { useEffect, useRef } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '~/hooks/useSnackbar';
import { useGetOutboxQuery } from '~/store/queries/compose';

/** Reports a refused mail on whichever screen is open, because the refusal arrives after Compose has closed. */
export default function SendFailureNotifier() {
    const { t } = useTranslation('compose');
    const navigation = useNavigation();
    const showSnackbar = useSnackbar();
    const { data: outbox } = useGetOutboxQuery();
    const failureCount = outbox?.items.filter(item => item.mail && item.error).length;
    const previousCountRef = useRef(failureCount);

    useEffect(() => {
        if (failureCount > previousCountRef.current) {
            showSnackbar({
                message: t('outbox.failureNotice'),
                actionLabel: t('outbox.review'),
                onAction: () => navigation.navigate('Outbox'),
            });
        }
        previousCountRef.current = failureCount;
    }, [failureCount, navigation, showSnackbar, t]);

    return null;
}
