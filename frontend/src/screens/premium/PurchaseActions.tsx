import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useLoadedValue } from '../../hooks/useLoadedValue';
import type { SubscriptionOffer } from '../../services/device/billing';
import { purchasePremium, restorePremium } from '../../store/premium';

const PERIOD_UNITS: Record<string, string> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

const NOTICES = {
  pending: {
    icon: Hourglass,
    tone: 'neutral',
    title: 'Waiting for approval',
    description: 'Premium starts once the store confirms your payment.',
  },
  failed: {
    icon: CircleAlert,
    title: "The store couldn't complete that",
    description: 'Check your connection and try again.',
  },
  nothingToRestore: {
    icon: CircleAlert,
    title: 'No subscription found',
    description: 'Check that you use the store account that bought it.',
  },
} as const;

/** "$3.99 a month", "$9.99 every 3 months". */
function formatOffer({
  localizedPrice,
  billingPeriod,
}: SubscriptionOffer): string {
  const unitCount = Number(billingPeriod.slice(1, -1));
  const unit = PERIOD_UNITS[billingPeriod.slice(-1)];
  return unitCount === 1
    ? `${localizedPrice} a ${unit}`
    : `${localizedPrice} every ${unitCount} ${unit}s`;
}

/** Buy and restore, with the store's price and the outcome of the last attempt. `alternative` is a free way to go on. */
export function PurchaseActions({
  alternative,
}: {
  alternative: ReactNode;
}): ReactElement {
  const app = useApp();
  const {
    value: offer,
    hasFailed,
    retryLoad,
  } = useLoadedValue(app.services.billing.getOffer);
  const [notice, setNotice] = useState<keyof typeof NOTICES | null>(null);
  const showFailure = (): void => setNotice('failed');
  const purchase = useAction(
    async () =>
      setNotice((await purchasePremium(app)) === 'pending' ? 'pending' : null),
    showFailure,
  );
  const restoration = useAction(
    async () =>
      setNotice((await restorePremium(app)) ? null : 'nothingToRestore'),
    showFailure,
  );

  return (
    <>
      {notice && <Banner {...NOTICES[notice]} />}
      {hasFailed ? (
        <Banner
          icon={WifiOff}
          title="Couldn't get the price from the store"
          action={{ label: 'Retry', onPress: retryLoad }}
        />
      ) : (
        <Button
          label={offer ? `Subscribe · ${formatOffer(offer)}` : 'Subscribe'}
          disabled={!offer}
          isLoading={!offer || purchase.isPending}
          onPress={purchase.run}
        />
      )}
      {alternative}
      <Button
        variant="quiet"
        label="Restore purchase"
        isLoading={restoration.isPending}
        onPress={restoration.run}
      />
    </>
  );
}
