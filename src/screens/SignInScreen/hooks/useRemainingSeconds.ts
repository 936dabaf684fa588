import {useEffect, useState} from 'react';

function getRemainingSeconds(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}

/** Reads the clock on each tick, because timers pause while the pilot is in the mail app. */
export function useRemainingSeconds(deadlineMs: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingSeconds(deadlineMs),
  );

  useEffect(() => {
    const updateSeconds = (): void =>
      setRemainingSeconds(getRemainingSeconds(deadlineMs));
    updateSeconds();
    const timer = setInterval(updateSeconds, 1000);
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return remainingSeconds;
}
