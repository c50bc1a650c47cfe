// A red row whose action runs only after a confirmation.
import { useState } from 'react';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';

interface DestructiveRowProps {
  title: string;
  detail?: string;
  message: string;
  disabled: boolean;
  onConfirm(): void;
}

export default function DestructiveRow({
  title,
  detail,
  message,
  disabled,
  onConfirm,
}: DestructiveRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        detail={detail}
        color="dangerText"
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${title}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
