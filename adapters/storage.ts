import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/device/storage';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage('lanyuan');
}
