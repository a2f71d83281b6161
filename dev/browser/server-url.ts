/** The backend that `npm run dev` started, unless this browser profile names another. */
export function serverUrl(): string | undefined {
  return localStorage.getItem("kratje-api-url") ?? process.env.EXPO_PUBLIC_API_URL;
}
