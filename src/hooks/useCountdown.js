import { useEffect, useState } from 'react';

/** Returns `[remainingSeconds, restart]`. It follows the clock, also while the app is suspended. */
export function useCountdown(durationSeconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    function updateRemainingSeconds() {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }
    updateRemainingSeconds();
    const timer = setInterval(updateRemainingSeconds, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, startedAt]);

  return [remainingSeconds, () => setStartedAt(Date.now())];
}
