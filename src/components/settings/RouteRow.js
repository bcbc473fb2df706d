import { useNavigation } from '@react-navigation/native';

import ListRow from '~/components/ListRow';

/** A row that opens the screen `routeName`. */
export default function RouteRow({ routeName, ...rowProps }) {
    const navigation = useNavigation();

    return <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
