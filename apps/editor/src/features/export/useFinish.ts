import { useNavigation } from '@react-navigation/native';

/** Leaves the export and its editors for the tab that they were opened from. */
export function useFinish(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', undefined, { pop: true, merge: true });
}
