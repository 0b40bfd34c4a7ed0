import type { LegalDocument } from './legalPage';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy Policy',
  introduction:
    'What leaves your phone, and what we keep. We don’t sell your data, and the app has no ad network.',
  sections: [
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'The apps and websites you lock, what you do in them, and what the camera sees when you scan a barcode. As a guest, your library, notes and history are stored only on your phone too.',
      ],
    },
    {
      heading: 'If you sign in',
      paragraphs: [
        'We keep the identifier that Google or Apple gives us, your name if they share it, and the tokens needed to manage your sign-in. We don’t keep your email address.',
        'To sync your phones, we keep your books, chapters, notes, sessions, scores, takeaway reviews, reading windows and settings, including your time zone.',
      ],
    },
    {
      heading: 'Scoring and rewriting',
      paragraphs: [
        'When you tap Score, your note, the book’s title and authors, the page range and the chapters you ticked go to an AI model on our own server. A rewrite sends only the note. The model isn’t told who you are.',
        'We don’t store or log the text of these requests. For a free account, we keep the day of your latest rewrite request.',
      ],
    },
    {
      heading: 'Finding books',
      paragraphs: [
        'Searches and scanned ISBNs go to our own catalog and aren’t saved to your account. Covers may load from a separate image host, which then sees your network address.',
        'Barcodes are read on your phone. Android uses Google’s ML Kit for this, which may send Google performance data, but no images.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'Apple or Google takes your payment; we never see your payment details. If you are signed in, we keep the purchase’s identifier and expiry date, and check them with the store.',
      ],
    },
    {
      heading: 'Usage analytics',
      paragraphs: [
        'We record which screens and features are used, and in which hour. These records have no account, device identifier, network address or anything you typed. You can turn them off in Settings.',
      ],
    },
    {
      heading: 'Keeping the service running',
      paragraphs: [
        'To limit abuse, we briefly count requests for each account or network address. Our logs record which feature was used or ISBN looked up, when, and whether it worked, but not by whom.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Delete your account in Settings, and everything stored with it is erased from our database at once. As a guest, you can erase your phone’s data there too. For any question, use the support contact on the app’s store page.',
      ],
    },
  ],
};
