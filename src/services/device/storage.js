import AsyncStorage from "@react-native-async-storage/async-storage";

/** Returns accessors for one JSON value in AsyncStorage. A missing or corrupt value reads as null. */
export const createStorageItem = (name) => {
  const key = `hammerday.${name}`;
  return {
    read: () =>
      AsyncStorage.getItem(key)
        .then(JSON.parse)
        .catch(() => null),
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
};
