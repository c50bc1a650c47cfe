// Asks the user to confirm an action.
import Button, { type ButtonVariant } from './Button';
import Row from './Row';
import Sheet from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  onConfirm(): void;
  /** Called for the cancel button, but not when the sheet is dismissed. */
  onCancel?(): void;
  /** Called for either button, and when the sheet is dismissed. */
  onClose(): void;
}

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  onClose,
}: ConfirmSheetProps) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  function handleCancel() {
    onClose();
    onCancel?.();
  }

  return (
    <Sheet title={title} message={message} onDismiss={onClose}>
      <Row gap="sm" wrap>
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={handleCancel}
        />
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          onPress={handleConfirm}
        />
      </Row>
    </Sheet>
  );
}
