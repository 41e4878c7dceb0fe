import { Confirmation } from './Confirmation';

interface DiscardConfirmationProps {
  /** Describes the changes that would be discarded. */
  message: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardConfirmation(props: DiscardConfirmationProps) {
  return <Confirmation title="Discard your changes?" confirmLabel="Discard" {...props} />;
}
