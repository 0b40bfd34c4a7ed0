import {
  EMERGENCY_UNLOCKS_PER_MONTH,
  FREE_BOOK_COUNT,
  FREE_SUMMARIES_PER_DAY,
} from '@reading-focus/domain/limits';
import type { LegalDocument } from './legalPage';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of Use',
  introduction: 'By using Reading Focus you agree to these terms.',
  sections: [
    {
      heading: 'Locking apps',
      paragraphs: [
        `When you start a session, the apps and websites you chose stay locked until you save your check-in. You have ${EMERGENCY_UNLOCKS_PER_MONTH} emergency unlocks each calendar month, and you can always withdraw the permission in your phone’s settings.`,
        'Locking depends on your phone and may not catch everything. Don’t lock an app that you may need urgently.',
      ],
    },
    {
      heading: 'Scores and rewrites',
      paragraphs: [
        'Scores, feedback and rewrites come from an AI that cannot see the pages you read. They can be wrong. A low score never keeps your apps locked.',
      ],
    },
    {
      heading: 'Free and Premium',
      paragraphs: [
        `The free plan includes app locking, scoring, ${FREE_BOOK_COUNT} books that aren’t archived and ${FREE_SUMMARIES_PER_DAY} rewrite a day, and may show an ad after a session. Premium removes the ads, the book limit and the daily rewrite limit. On both plans, an hourly limit on AI requests keeps the service available to everyone.`,
      ],
    },
    {
      heading: 'Payment and renewal',
      paragraphs: [
        'Premium is charged to your App Store or Google Play account, at the price and for the period shown before you buy. It renews automatically unless you cancel in the store’s subscription settings at least 24 hours before the period ends. The store handles refunds.',
        'Deleting the app or your account does not cancel a subscription. When Premium ends, you keep all your books and notes.',
      ],
    },
    {
      heading: 'Your notes are yours',
      paragraphs: [
        'You own what you write. You let us store and process it only to sync, score and rewrite it for you. A guest’s library exists only on that phone, so we cannot recover it.',
      ],
    },
    {
      heading: 'The service',
      paragraphs: [
        'Don’t overload the service or try to reach other people’s data. Reading Focus is provided as it is and may sometimes be unavailable. Nothing here limits the rights that consumer law gives you.',
      ],
    },
  ],
};
