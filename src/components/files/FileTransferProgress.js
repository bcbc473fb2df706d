import { useTranslation } from 'react-i18next';

import TransferProgress from '~/components/TransferProgress';

import { getTransferText } from './transferText';

export default function FileTransferProgress({ transfer, ...progressProps }) {
    const { t } = useTranslation('files');

    return <TransferProgress progress={transfer.progress} label={getTransferText(t, transfer)} {...progressProps} />;
}
