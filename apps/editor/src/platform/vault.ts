import { getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Vault } from './vault.types';

export const vault: Vault = { get: (key) => getItemAsync(key), set: (key, value) => setItemAsync(key, value) };
