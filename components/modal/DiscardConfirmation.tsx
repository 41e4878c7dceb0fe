import { Confirmation } from './Confirmation';

interface DiscardConfirmationProps {
  /** Says what is lost. */
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardConfirmation(props: DiscardConfirmationProps) {
  return <Confirmation title="Discard your changes?" confirmLabel="Discard" {...props} />;
}
