import { useServices } from '@/lib/services';
import { useToastStore } from '@/stores/hooks';

/** Returns a function that writes to the clipboard and confirms it with a toast and a haptic. */
export function useCopyText(): (text: string) => Promise<void> {
  const { clipboard, haptics } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  return async (text) => {
    await clipboard.writeText(text);
    haptics.playEffect('success');
    showToast({ tone: 'success', title: 'Copied' });
  };
}
