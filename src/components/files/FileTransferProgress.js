import { useTranslation } from 'react-i18next';

import TransferProgress from '~/components/TransferProgress';

export default function FileTransferProgress({ transfer, ...progressProps }) {
    const { t } = useTranslation('files');
    const label = t(`transfer.${transfer.direction}`, { percent: Math.round(transfer.progress * 100) });

    return <TransferProgress progress={transfer.progress} label={label} {...progressProps} />;
}
