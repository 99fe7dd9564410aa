const TOKENS_KEY = 'calendula.console.tokens';

// Storage is read for each request, so every tab uses the pair from the latest refresh.
export const tokenStore = {
  getTokens() {
    return JSON.parse(localStorage.getItem(TOKENS_KEY));
  },

  setTokens({ accessToken, refreshToken }) {
    localStorage.setItem(
      TOKENS_KEY,
      JSON.stringify({ accessToken, refreshToken }),
    );
  },

  clearTokens() {
    localStorage.removeItem(TOKENS_KEY);
  },
};
