import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/cards/ListRow.js';

/** A ListRow that opens the route `routeName`. */
export function LinkRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <ListRow hasChevron onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
