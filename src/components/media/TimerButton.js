import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Icon from '~/components/Icon';
import OptionSheet from '~/components/OptionSheet';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { TIMER_DURATIONS_SEC } from '~/global/media/timers';
import { radii, sizes } from '~/global/theme';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useDisclosure } from '~/hooks/useDisclosure';
import { setChatTimer } from '~/store/actions/media';

import { formatShortDuration } from './shortDuration';

export default function TimerButton({ conversationId, expiresAfterSec }) {
    const { t } = useTranslation('media');
    const dispatch = useDispatch();
    const sheet = useDisclosure();
    const change = useAsyncAction(durationSec => dispatch(setChatTimer(conversationId, durationSec)), {
        showsSnackbar: true,
    });
    const getLabel = durationSec => t(durationSec ? `timer.durations.${durationSec}` : 'states.off');

    return (
        <>
            <Touchable
                label={t('timer.button', { duration: getLabel(expiresAfterSec) })}
                onPress={sheet.open}
                style={styles.button}
            >
                {expiresAfterSec ? (
                    <>
                        <Icon name="timer-outline" size={20} color="primary" />
                        <Text variant="caption" weight="semibold" color="primary">
                            {formatShortDuration(t, expiresAfterSec)}
                        </Text>
                    </>
                ) : (
                    <Icon name="timer-off-outline" size={22} />
                )}
            </Touchable>
            <OptionSheet
                isVisible={sheet.isVisible}
                onClose={sheet.close}
                title={t('timer.title')}
                description={t('timer.hint')}
                options={[null, ...TIMER_DURATIONS_SEC].map(value => ({ value, label: getLabel(value) }))}
                value={expiresAfterSec}
                onChange={change.run}
            />
        </>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        paddingHorizontal: 10,
        borderRadius: radii.full,
    },
});
