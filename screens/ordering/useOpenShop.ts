import { useNavigation } from '@react-navigation/native';

export function useOpenShop(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      { screen: 'OrderTab', params: { screen: 'Shop', pop: true } },
      { pop: true },
    );
}
