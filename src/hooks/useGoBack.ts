import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the calling screen. A second call during the exit does nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
