import { useEffect, useState } from 'react';

import type { HeldQuote } from '@/api/withdrawals.api';

const TICK_INTERVAL_MS = 250;

/** Uses elapsed time, so a wrong phone clock changes nothing. */
export function getRemainingSeconds(quote: HeldQuote): number {
  const elapsedSeconds = (performance.now() - quote.requestedAtMs) / 1000;
  return Math.max(Math.ceil(quote.expiresInSeconds - elapsedSeconds), 0);
}

export function useQuoteCountdown(quote: HeldQuote): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() => getRemainingSeconds(quote));
  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(getRemainingSeconds(quote)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [quote]);
  return remainingSeconds;
}
