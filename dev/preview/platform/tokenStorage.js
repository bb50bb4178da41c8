const STORAGE_KEY = 'keychain.tokens';

export const tokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  saveTokens: async tokens =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
