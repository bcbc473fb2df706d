import { useDisclosure } from '~/hooks/useDisclosure';

import ListRow from './ListRow';
import OptionSheet from './OptionSheet';

/** A row that shows the selected option and opens a sheet to change it. */
export default function OptionRow({ title, description, options, value, onChange, ...rowProps }) {
    const sheet = useDisclosure();
    const selectedOption = options.find(option => option.value === value);

    return (
        <>
            <ListRow title={title} value={selectedOption?.label} onPress={sheet.open} {...rowProps} />
            <OptionSheet
                isVisible={sheet.isVisible}
                onClose={sheet.close}
                title={title}
                description={description}
                options={options}
                value={value}
                onChange={onChange}
            />
        </>
    );
}
