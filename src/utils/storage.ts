import {createMMKV} from 'react-native-mmkv';

/** What the pilot created or chose. Never evicted. */
export const userStorage = createMMKV({id: 'user'});

/** Server replies, which can be fetched again. */
export const cacheStorage = createMMKV({id: 'cache'});
