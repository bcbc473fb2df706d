import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import BottomSheet from '~/components/BottomSheet';
import Button from '~/components/Button';
import Text from '~/components/Text';
import { listHeaders } from '~/global/message/headers';
import { useCopyText } from '~/hooks/useCopyText';

export default function HeadersSheet({ message, isVisible, onClose }) {
    const { t } = useTranslation('message');
    const copyText = useCopyText();
    const headers = listHeaders(message);

    function copyHeaders() {
        onClose();
        copyText(headers.map(([name, value]) => `${name}: ${value}`).join('\n'), t('headers.copied'));
    }

    return (
        <BottomSheet isVisible={isVisible} onClose={onClose} title={t('headers.title')}>
            {headers.map(([name, value], index) => (
                <View key={index}>
                    <Text variant="caption" weight="semibold" color="onSurfaceVariant">
                        {name}
                    </Text>
                    <Text variant="secondary" selectable>
                        {value}
                    </Text>
                </View>
            ))}
            <Button variant="secondary" icon="content-copy" label={t('headers.copy')} onPress={copyHeaders} />
        </BottomSheet>
    );
}
