import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useApp';
import type { Prices } from '@/services/billing';
import { runWithTimeout } from '@/services/timeout';
import { BILLING_TIMEOUT_MS } from '@/stores/purchaseStore';

export function usePrices() {
  const { billing } = useServices();
  const [prices, setPrices] = useState<Prices>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    runWithTimeout(billing.getPrices(), BILLING_TIMEOUT_MS).then(setPrices, () =>
      setHasFailed(true),
    );
  }, [billing, hasFailed]);

  return { prices, hasFailed, retry: () => setHasFailed(false) };
}
