import type { ReactElement } from 'react';

import { useBillingPlan } from '../../hooks/account/use-billing-plan';
import { Banner, Button, IconTile, ListRow, RowGroup, SectionHeader, Skeleton } from '../shared';

function PlanRows(): ReactElement {
  const {
    entitlements,
    hasLoadFailed,
    isTransacting,
    failureMessage,
    reloadPlan,
    purchaseProduct,
    restorePurchases,
  } = useBillingPlan();
  if (hasLoadFailed) {
    return (
      <Banner tone="danger" icon="alert-circle-outline" message="Your plan didn’t load">
        <Button label="Retry" variant="outline" onPress={reloadPlan} />
      </Banner>
    );
  }
  if (!entitlements) return <Skeleton rowCount={1} />;
  const { planName, availableProducts } = entitlements;
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="ribbon-outline" />}
          title={`${planName} plan`}
          subtitle="Every feature is included"
        />
        {availableProducts.map(({ id, title, priceText }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="heart-outline" />}
            title={title}
            subtitle={priceText}
            action={
              <Button
                label="Purchase"
                aria-label={`Purchase ${title}`}
                variant="tonal"
                isDisabled={isTransacting}
                onPress={() => purchaseProduct(id)}
              />
            }
          />
        ))}
      </RowGroup>
      {isTransacting && <Banner icon="time-outline" message="Waiting for the store…" />}
      {failureMessage ? <Banner tone="danger" icon="alert-circle-outline" message={failureMessage} /> : null}
      {availableProducts.length > 0 && (
        <Button
          label="Restore purchases"
          variant="text"
          isDisabled={isTransacting}
          onPress={restorePurchases}
        />
      )}
    </>
  );
}

export function PlanSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Plan" />
      <PlanRows />
    </>
  );
}
