import { useCallback, useEffect, useState } from 'react';

import { showToast } from '../../components/shared/toast';
import type { BillingResult, Entitlements } from '../../services/device/billing';
import { useDevice } from '../device/use-device';

const FAILURE_MESSAGES = {
  refused: 'The store declined that. Your plan hasn’t changed.',
  timeout: 'The store didn’t answer. If you were charged, tap Restore purchases.',
};

interface BillingPlan {
  /** Null until it has loaded. */
  entitlements: Entitlements | null;
  hasLoadFailed: boolean;
  isTransacting: boolean;
  /** Why the latest purchase or restore did not complete. */
  failureMessage: string | null;
  reloadPlan: () => void;
  purchaseProduct: (productId: string) => void;
  restorePurchases: () => void;
}

export function useBillingPlan(): BillingPlan {
  const { billing } = useDevice();
  const [entitlements, setEntitlements] = useState<Entitlements | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [isTransacting, setIsTransacting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const loadPlan = useCallback(() => {
    billing.getEntitlements().then(setEntitlements, () => setHasLoadFailed(true));
  }, [billing]);
  useEffect(loadPlan, [loadPlan]);

  async function runTransaction(transaction: Promise<BillingResult>): Promise<void> {
    setIsTransacting(true);
    setFailureMessage(null);
    // After an error, as after a timeout, it is unknown whether the store charged the user.
    const result = await transaction.catch((): BillingResult => ({ status: 'timeout' }));
    setIsTransacting(false);
    if (result.status === 'completed') {
      setEntitlements(result.entitlements);
      showToast(`You’re on the ${result.entitlements.planName} plan`);
    } else {
      setFailureMessage(FAILURE_MESSAGES[result.status]);
    }
  }

  return {
    entitlements,
    hasLoadFailed,
    isTransacting,
    failureMessage,
    reloadPlan() {
      setHasLoadFailed(false);
      loadPlan();
    },
    purchaseProduct: (productId) => runTransaction(billing.purchase(productId)),
    restorePurchases: () => runTransaction(billing.restore()),
  };
}
