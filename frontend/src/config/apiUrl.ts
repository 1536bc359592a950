/** Returns the server's address. Expo inlines the variable when it bundles the app. */
export function readApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Expected a URL such as https://api.example.com');
  return apiUrl.replace(/\/+$/, '');
}
