import { StyleSheet } from 'react-native';
import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import Text from '~/components/Text';
import { useNow } from '~/hooks/useNow';

import { formatShortDuration } from './shortDuration';

/** The time that a timed `message` has left: all of it until the message is read. */
export default function TimerMark({ message: { expiresAfterSec, expiresAt }, color }) {
    const { t } = useTranslation('media');
    const now = useNow(millisecondsInSecond);
    const remainingSec = expiresAt ? Math.min((expiresAt - now) / millisecondsInSecond, expiresAfterSec) : expiresAfterSec;

    return (
        <>
            <Icon name="timer-outline" size={13} color={color} label={t('timer.mark')} />
            <Text variant="caption" color={color} style={styles.time}>
                {formatShortDuration(t, remainingSec)}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    // The minimum width keeps the bubble's size constant during the countdown.
    time: { minWidth: 28, fontVariant: ['tabular-nums'] },
});
