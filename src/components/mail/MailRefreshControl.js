import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';

import { useTheme } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { refreshConnection } from '~/store/actions/session';

/** Syncs on pull. On Android, ScrollView passes its content and style in `scrollViewProps`. */
export default function MailRefreshControl(scrollViewProps) {
    const dispatch = useDispatch();
    const { colors } = useTheme();
    const refresh = useAsyncAction(() => dispatch(refreshConnection()));

    return (
        <RefreshControl
            refreshing={refresh.isBusy}
            onRefresh={refresh.run}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
            {...scrollViewProps}
        />
    );
}
