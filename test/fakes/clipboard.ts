import type { Clipboard } from '@/lib/device/clipboard';

export function createFakeClipboard(): Clipboard & { text: string } {
  const clipboard = {
    text: '',
    readText: async (): Promise<string> => clipboard.text,
    async writeText(text: string) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
