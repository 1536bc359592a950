import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a stored design in the editor, with My Designs as the only screen behind it. */
export function useOpenEditor(): (designId: string) => void {
  const navigation = useNavigation();
  return (designId) =>
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Editor', params: { designId } }] });
}
