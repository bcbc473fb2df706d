import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import BottomSheet from '~/components/BottomSheet';
import Button from '~/components/Button';
import SheetTextField from '~/components/SheetTextField';
import { MAX_CONTACT_NAME_LENGTH } from '~/global/contacts/contacts';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { addContact } from '~/store/actions/contacts';

export default function AddContactSheet({ isVisible, onClose }) {
    const { t } = useTranslation('contacts');
    const dispatch = useDispatch();
    const addressFieldRef = useRef(null);
    const nameFieldRef = useRef(null);
    const [addressText, setAddressText] = useState('');
    const [name, setName] = useState('');
    const submission = useAsyncAction(
        async () => {
            await dispatch(addContact({ addressText, name }));
            setAddressText('');
            setName('');
            onClose();
        },
        { area: 'contacts' },
    );

    function handleAddressChange(text) {
        setAddressText(text);
        submission.clearError();
    }

    return (
        <BottomSheet isVisible={isVisible} onClose={onClose} title={t('add.title')} initialFocusRef={addressFieldRef}>
            <SheetTextField
                ref={addressFieldRef}
                label={t('addressField.label')}
                placeholder={t('addressField.placeholder')}
                value={addressText}
                onChangeText={handleAddressChange}
                errorText={submission.errorText}
                keyboardType="email-address"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => nameFieldRef.current.focus()}
            />
            <SheetTextField
                ref={nameFieldRef}
                label={t('add.nameLabel')}
                helperText={t('namePrivacy')}
                value={name}
                onChangeText={setName}
                maxLength={MAX_CONTACT_NAME_LENGTH}
                autoCapitalize="words"
                autoComplete="off"
                returnKeyType="done"
                onSubmitEditing={submission.run}
            />
            <Button
                label={t('add.submit')}
                disabled={!addressText.trim()}
                isBusy={submission.isBusy}
                onPress={submission.run}
            />
        </BottomSheet>
    );
}
