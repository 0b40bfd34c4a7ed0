import { listUnarchivedBooks } from '@reading-focus/domain/freeTier';
import { FREE_BOOK_COUNT } from '@reading-focus/domain/limits';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Column } from '../../components/Flex';
import { LegalLinks } from '../../components/LegalLinks';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Caption } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import { selectIsLimitLifted } from '../../hooks/usePaywall';
import type { PaywallReason, ScreenProps } from '../../navigation/routes';
import { archiveBook, selectIsBookInSession } from '../../store/books';
import { selectCanAddBook, selectIsPremium } from '../../store/selectors';
import { PremiumPitch } from './PremiumPitch';
import { PurchaseActions } from './PurchaseActions';

const DESCRIPTIONS: Record<PaywallReason, string> = {
  bookLimit: `Your free shelf is full at ${FREE_BOOK_COUNT} books.`,
  summaryLimit: "You've used today's free rewrite.",
};

function ArchiveInsteadButton(): ReactElement {
  const app = useApp();
  const books = useAppState(
    useShallow(state =>
      listUnarchivedBooks(state.library.books.values()).filter(
        book => !selectIsBookInSession(state, book.id),
      ),
    ),
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const archiving = useAction(async (bookId: string) => {
    await archiveBook(app, bookId);
    if (!selectCanAddBook(app.store.getState())) {
      showToast('Archived. Your shelf is still full, so archive another.');
    }
  });
  return (
    <>
      <Button
        variant="secondary"
        icon={Archive}
        label="Archive a book instead"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          label="Archive which book?"
          options={books.map(({ id, title }) => ({ value: id, label: title }))}
          value=""
          onChange={archiving.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function ManageSubscriptionButton(): ReactElement {
  const { billing } = useApp().services;
  const hasStoreSubscription = useAppState(state => state.hasStoreSubscription);
  const opening = useAction(() => billing.openSubscriptionSettings());
  return hasStoreSubscription ? (
    <Button
      variant="secondary"
      label="Manage subscription"
      onPress={opening.run}
    />
  ) : (
    <Caption align="center">
      Manage your subscription in the store where you bought it.
    </Caption>
  );
}

/** Opened by a limit, it closes as soon as that limit is lifted, so that the interrupted action continues. */
export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const reason = route.params?.reason;
  const isPremium = useAppState(selectIsPremium);
  const isLimitLifted = useAppState(
    state => reason !== undefined && selectIsLimitLifted(state, reason),
  );

  useEffect(() => {
    if (isLimitLifted) {
      navigation.goBack();
    }
  }, [isLimitLifted, navigation]);

  const description = reason
    ? DESCRIPTIONS[reason]
    : 'Locking apps and scoring are always free.';
  return (
    <ScrollScreen
      header={<ScreenHeader backIcon={X} />}
      footer={
        isPremium ? (
          <ManageSubscriptionButton />
        ) : (
          <PurchaseActions
            alternative={reason === 'bookLimit' && <ArchiveInsteadButton />}
          />
        )
      }
    >
      {isPremium ? (
        <PremiumPitch
          title="You have Premium"
          description="Thank you for supporting Reading Focus."
        />
      ) : (
        <PremiumPitch title="Reading Focus Premium" description={description} />
      )}

      <Column>
        <Caption align="center">
          Charged to your store account. It renews automatically unless you
          cancel in the store at least 24 hours before the period ends.
        </Caption>
        <LegalLinks />
      </Column>
    </ScrollScreen>
  );
}
