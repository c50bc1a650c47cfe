// Runs an action for a button: a tap while it runs is ignored, and a failure
// is kept for display.
import { useRef, useState } from 'react';

export function useAsyncAction(action: () => Promise<void>) {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);

  async function runAction() {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action();
      setStatus('idle');
    } catch (error) {
      console.warn('Action failed.', error);
      setStatus('failed');
    }
    isPendingRef.current = false;
  }

  return {
    run: () => void runAction(),
    isPending: status === 'pending',
    hasFailed: status === 'failed',
  };
}
