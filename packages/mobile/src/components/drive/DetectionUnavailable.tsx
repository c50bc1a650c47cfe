// Shown in place of a camera view when the model fails to load.
import BlockedView from './BlockedView';

interface DetectionUnavailableProps {
  onRetry(): void;
}

export default function DetectionUnavailable({
  onRetry,
}: DetectionUnavailableProps) {
  return (
    <BlockedView
      icon="eyeOff"
      title="Detection unavailable"
      message="Gapwise could not start looking for road users, so it gives no warnings and records nothing. Close other apps and try again."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
