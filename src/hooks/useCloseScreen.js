import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back after a write, unless the user has left the screen meanwhile. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
