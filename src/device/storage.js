import AsyncStorage from '@react-native-async-storage/async-storage';

/** Strings by key. Every call is async, and a missing key reads as null. */
export const storage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
