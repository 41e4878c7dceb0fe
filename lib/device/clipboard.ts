import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export const deviceClipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
