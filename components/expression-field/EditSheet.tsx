import { useCopyText } from '@/components/hooks/use-copy-text';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { Sheet } from '@/components/modal/Sheet';
import type { EditorCommand, EditorState } from '@/editor/types';
import { useServices } from '@/lib/services';
import { useToastStore } from '@/stores/hooks';

interface EditSheetProps {
  editor: EditorState;
  onCommand: (command: EditorCommand) => void;
  onClose: () => void;
}

/** The input's long-press menu. Undo and Redo leave it open, so that they can be repeated. */
export function EditSheet({ editor, onCommand, onClose }: EditSheetProps) {
  const { clipboard } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const copyText = useCopyText();

  function copyInput() {
    onClose();
    void copyText(editor.text);
  }

  async function pasteClipboard() {
    onClose();
    const text = (await clipboard.readText()).trim();
    if (text === '') showToast({ tone: 'warning', title: 'Nothing to paste', message: 'Copy an expression first.' });
    else onCommand({ type: 'paste', text });
  }

  return (
    <Sheet title="Edit input" onClose={onClose}>
      <ListGroup>
        <ListRow icon="copy-outline" title="Copy" disabled={editor.text === ''} onPress={copyInput} />
        <ListRow icon="clipboard-outline" title="Paste" onPress={() => void pasteClipboard()} />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="arrow-undo-outline"
          title="Undo"
          disabled={editor.undoStack.length === 0}
          onPress={() => onCommand({ type: 'undo' })}
        />
        <ListRow
          icon="arrow-redo-outline"
          title="Redo"
          disabled={editor.redoStack.length === 0}
          onPress={() => onCommand({ type: 'redo' })}
        />
      </ListGroup>
    </Sheet>
  );
}
