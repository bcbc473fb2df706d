import { useNavigation, useNavigationState } from '@react-navigation/native';

import ListRow from '~/components/ListRow';

/** A row that opens the screen `routeName`. It renders nothing unless that screen is registered. */
export default function RouteRow({ routeName, ...rowProps }) {
    const navigation = useNavigation();
    const isRegistered = useNavigationState(state => state.routeNames.includes(routeName));

    return isRegistered ? <ListRow onPress={() => navigation.navigate(routeName)} {...rowProps} /> : null;
}
