import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import TextPromptDialog from '~/components/TextPromptDialog';
import { useDisclosure } from '~/hooks/useDisclosure';
import { setPreference } from '~/store/actions/session';
import { selectPreferences } from '~/store/reducers/session';

const MAX_DISPLAY_NAME_LENGTH = 64;
const MAX_SIGNATURE_LENGTH = 500;

export default function MailSection() {
    const { t } = useTranslation('settings');

    return (
        <ListSection title={t('mail.title')} footer={t('mail.footer')}>
            <TextPreferenceRow
                name="displayName"
                icon="account-outline"
                maxLength={MAX_DISPLAY_NAME_LENGTH}
                autoCapitalize="words"
                autoComplete="name"
            />
            <TextPreferenceRow name="signature" icon="signature-freehand" maxLength={MAX_SIGNATURE_LENGTH} multiline />
        </ListSection>
    );
}

function TextPreferenceRow({ name, icon, ...inputProps }) {
    const { t } = useTranslation('settings');
    const dispatch = useDispatch();
    const dialog = useDisclosure();
    const value = useSelector(selectPreferences)[name];
    const title = t(`mail.${name}.title`);

    return (
        <>
            <ListRow icon={icon} title={title} value={value.replace(/\s+/g, ' ') || t('mail.none')} onPress={dialog.open} />
            <TextPromptDialog
                isVisible={dialog.isVisible}
                onClose={dialog.close}
                title={title}
                message={t(`mail.${name}.message`)}
                label={t(`mail.${name}.label`)}
                initialValue={value}
                allowsEmpty
                onSubmit={text => dispatch(setPreference(name, text))}
                {...inputProps}
            />
        </>
    );
}
