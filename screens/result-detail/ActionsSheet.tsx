import { useCopyText } from '@/components/hooks/use-copy-text';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { Sheet } from '@/components/modal/Sheet';
import { openDefinitionForm } from '@/components/navigation/definition-form-route';
import type { EvalResult, StoredValue } from '@/engine/protocol';
import type { DetailCalculation } from '@/stores/result-detail-store';

import {
  convertToStandardLatex,
  formatSolutionLatex,
  formatSolutionText,
  getResultMath,
  listProblemLines,
} from './export-result';

const MAX_PREVIEW_LENGTH = 40;

interface ActionsSheetProps {
  calculation: DetailCalculation;
  result: EvalResult;
  /** True when `onInsert` replaces the Calculator's input. */
  replacesInput: boolean;
  onInsert: (value: StoredValue) => void;
  onOpenMemory: () => void;
  onClose: () => void;
}

export function ActionsSheet({
  calculation,
  result,
  replacesInput,
  onInsert,
  onOpenMemory,
  onClose,
}: ActionsSheetProps) {
  const copyText = useCopyText();
  const { exact, approx, storedValue } = result;
  const problemLines = listProblemLines(calculation);
  const { text, latex } = getResultMath(result);
  const copyOptions = [
    { icon: 'copy-outline', title: 'Copy result', content: text },
    { icon: 'calculator-outline', title: 'Copy decimal', content: exact === '' ? null : approx },
    { icon: 'code-slash-outline', title: 'Copy as LaTeX', content: convertToStandardLatex(latex) },
  ] as const;

  function runAction(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <Sheet title="Use this result" onClose={onClose}>
      <ListGroup>
        {copyOptions.map(
          ({ icon, title, content }) =>
            content !== null && (
              <ListRow
                key={title}
                icon={icon}
                title={title}
                caption={formatPreview(content)}
                onPress={() => runAction(() => copyText(content))}
              />
            ),
        )}
      </ListGroup>
      {storedValue !== null && (
        <ListGroup>
          <ListRow
            icon="return-down-back-outline"
            title="Insert into input"
            caption={replacesInput ? 'In place of the calculation' : 'At the cursor'}
            onPress={() => runAction(() => onInsert(storedValue))}
          />
          <ListRow
            hasChevron
            icon="hardware-chip-outline"
            title="Store to memory"
            caption="Main memory or M1–M9"
            onPress={onOpenMemory}
          />
          <ListRow
            hasChevron
            icon="pricetag-outline"
            title="Store as a variable"
            caption="Name it and use it anywhere"
            onPress={() => runAction(() => openDefinitionForm({ value: storedValue }))}
          />
        </ListGroup>
      )}
      {result.steps.length > 0 && (
        <ListGroup>
          <ListRow
            icon="document-text-outline"
            title="Copy worked solution"
            caption="The input, every step and the result"
            onPress={() => runAction(() => copyText(formatSolutionText(problemLines, result)))}
          />
          <ListRow
            icon="code-slash-outline"
            title="Copy worked solution as LaTeX"
            caption="For a worksheet or slides"
            onPress={() => runAction(() => copyText(formatSolutionLatex(problemLines, result)))}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}

function formatPreview(text: string): string {
  return text.length > MAX_PREVIEW_LENGTH ? `${text.slice(0, MAX_PREVIEW_LENGTH)}…` : text;
}
