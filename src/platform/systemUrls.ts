/** The address that expo-sharing opens the app with when files come from Android's share sheet. */
export const isShareUrl = (url: string) => /^[\w.+-]+:\/\/expo-sharing\b/.test(url);

/** The address of a file that the system asks the app to open. */
export const isFileUrl = (url: string) => /^(file|content):\/\//.test(url);
