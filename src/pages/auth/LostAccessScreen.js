import { useTranslation } from 'react-i18next';

import Button from '~/components/Button';
import FeatureRow from '~/components/FeatureRow';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import { useGetConfigQuery } from '~/store/queries/account';

export default function LostAccessScreen({ navigation }) {
    const { t } = useTranslation('security', { keyPrefix: 'lostAccess' });
    const { data: config } = useGetConfigQuery();
    const contact = config ? `postmaster@${config.mailDomain}` : t('operator');

    return (
        <FormScreen
            header={<Header />}
            title={t('title')}
            description={t('description')}
            footer={<Button variant="secondary" label={t('backToSignIn')} onPress={() => navigation.popTo('SignIn')} />}
        >
            <FeatureRow icon="cellphone-check" title={t('signedIn.title')} description={t('signedIn.description')} />
            <FeatureRow
                icon="trash-can-outline"
                tone="error"
                title={t('signedOut.title')}
                description={t('signedOut.description', { contact })}
            />
        </FormScreen>
    );
}
