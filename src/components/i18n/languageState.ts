import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { isLanguage, type LanguageSetting } from './languages';

const STORAGE_KEY = 'language';

/** `setting` is undefined until `loadLanguageSetting` resolves. */
export const useLanguageState = create<{ readonly setting?: LanguageSetting }>(() => ({}));

export async function loadLanguageSetting(): Promise<void> {
  // An unreadable preference must not keep the user from the records.
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  useLanguageState.setState({ setting: isLanguage(storedValue) ? storedValue : 'system' });
}

export async function saveLanguageSetting(setting: LanguageSetting): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, setting);
  useLanguageState.setState({ setting });
}
