import type { Billing, BillingResult, Entitlements } from '../../src/services/device/billing';

const FREE_ENTITLEMENTS: Entitlements = {
  planName: 'Free',
  availableProducts: [{ id: 'supporter-yearly', title: 'Supporter', priceText: '$19.99 a year' }],
};
const PAID_ENTITLEMENTS: Entitlements = { planName: 'Supporter', availableProducts: [] };

export class FakeBilling implements Billing {
  entitlements = FREE_ENTITLEMENTS;
  /** How each purchase and restore ends. */
  outcome: BillingResult['status'] = 'completed';

  getEntitlements = async (): Promise<Entitlements> => this.entitlements;
  purchase = async (): Promise<BillingResult> => this.finishTransaction();
  restore = async (): Promise<BillingResult> => this.finishTransaction();

  private finishTransaction(): BillingResult {
    if (this.outcome !== 'completed') return { status: this.outcome };
    this.entitlements = PAID_ENTITLEMENTS;
    return { status: 'completed', entitlements: this.entitlements };
  }
}
