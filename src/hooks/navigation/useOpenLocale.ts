import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';

export function useOpenLocale(localeId: string): () => void {
  const navigation = useNavigation();

  return () => {
    Keyboard.dismiss();
    navigation.navigate('LocaleDetail', {localeId});
  };
}
