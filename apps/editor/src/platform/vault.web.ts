import type { Vault } from './vault.types';

export const vault: Vault = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
};
