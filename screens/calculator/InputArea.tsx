import { ExpressionField } from '@/components/expression-field/ExpressionField';
import { useCalculatorStore } from '@/stores/hooks';

interface InputAreaProps {
  isKeyboardMode: boolean;
  onSubmit: () => void;
}

export function InputArea(props: InputAreaProps) {
  const editor = useCalculatorStore((state) => state.editor);
  const { definitions, result } = useCalculatorStore((state) => state.evaluation);
  const isFinished = useCalculatorStore((state) => state.isFinished);
  const runCommand = useCalculatorStore((state) => state.runCommand);
  return (
    <ExpressionField
      {...props}
      accessibilityLabel="Input"
      placeholder="Enter an expression"
      editor={editor}
      definitions={definitions}
      hasCaret={!isFinished}
      errorSpan={result.errorCategory === 'incomplete' ? null : result.errorSpan}
      onCommand={runCommand}
    />
  );
}
