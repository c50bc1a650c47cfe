// The cooldown between alerts. An entry into red during it gets no alert.

export const ALERT_COOLDOWN_MS = 1500;

export interface AlertGate {
  /** Returns whether an alert may fire at `t`, and if so starts the cooldown. */
  tryAlert(t: number): boolean;
}

export function createAlertGate(): AlertGate {
  let lastAlertT = -Infinity;
  return {
    tryAlert(t) {
      if (t - lastAlertT < ALERT_COOLDOWN_MS) return false;
      lastAlertT = t;
      return true;
    },
  };
}
