import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../ports/KeyValueStorage';

export const asyncKeyValueStorage: KeyValueStorage = AsyncStorage;
