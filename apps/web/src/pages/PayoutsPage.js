import { Page } from '../components/common/Page.js';
import { MissingEmailCard } from '../components/payouts/MissingEmailCard.js';
import { OwedPayoutsCard } from '../components/payouts/OwedPayoutsCard.js';
import { PayoutTotalsCard } from '../components/payouts/PayoutTotalsCard.js';
import { SentGiftCardsCard } from '../components/payouts/SentGiftCardsCard.js';

export function PayoutsPage() {
  return (
    <Page
      title="Payouts"
      description="Buy a gift card, enter its code here, and Nosenote emails it to the participant."
    >
      <PayoutTotalsCard />
      <OwedPayoutsCard />
      <MissingEmailCard />
      <SentGiftCardsCard />
    </Page>
  );
}
