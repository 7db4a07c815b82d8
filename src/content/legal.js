import { OFFLINE_VALIDITY_DAYS } from '../domain/plan/planAccess.js';

export const TERMS_OF_USE = {
  title: 'Terms of use',
  icon: 'reader',
  summary:
    'Tallykeep helps you keep your own records. It is independent of government and gives no legal advice.',
  sections: [
    {
      heading: 'What Tallykeep is',
      paragraphs: [
        'Tallykeep is a record-keeping tool for your personal use. It is not part of the government or the Child Maintenance Service, and it sends them nothing.',
        'Its guides, letters, figures and deadlines are general information, worked out from what you enter. Check them before you rely on them. A date or amount on a letter from the service or a tribunal always comes first.',
      ],
    },
    {
      heading: 'Plans and payment',
      paragraphs: [
        'Recording nights, payments and calls, and using documents, letters, the timeline and the dispute pack, needs a monthly or yearly plan. Everything else is free. There are no ads and no other purchases.',
        "You buy a plan through your phone's app store, at the price shown before you confirm. That store takes the payment, and its own terms apply too.",
        'A plan renews automatically for the same length of time until you cancel it. The store tells you about a price change before it applies.',
      ],
    },
    {
      heading: 'Free trial',
      paragraphs: [
        'New subscribers may be offered a free trial. The store decides who qualifies. When the trial ends it becomes a paid plan, unless you cancel at least 24 hours beforehand.',
      ],
    },
    {
      heading: 'Cancelling and refunds',
      paragraphs: [
        'Cancel at any time from Settings, Subscription, Manage or cancel, at least 24 hours before the next renewal. You keep the plan until the end of the time you have paid for. Deleting the app does not cancel a plan.',
        'Refunds are handled by the store that you paid.',
      ],
    },
    {
      heading: 'When a plan ends',
      paragraphs: [
        'Your records stay on your phone. You can still read them, back them up, restore them and delete them. Editing and exporting need a current plan.',
        `Tallykeep works offline. It confirms your plan with the store when it can, and pauses editing if it has not been able to for ${OFFLINE_VALIDITY_DAYS} days.`,
      ],
    },
    {
      heading: 'Your records',
      paragraphs: [
        'What you enter belongs to you, and you are responsible for its accuracy and for who you share it with.',
        'We hold no copy. We cannot recover your records if your phone is lost or the app is deleted, or open a backup whose passphrase is forgotten. Make backups regularly.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'Nothing in these terms takes away your rights as a consumer. To contact us, use the developer details on the Tallykeep page of your app store.',
      ],
    },
  ],
};

export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  icon: 'shield-checkmark',
  summary: 'Your records stay on this phone. We collect nothing, and we cannot see what you enter.',
  sections: [
    {
      heading: 'What stays on your phone',
      paragraphs: [
        "Your details, cases, children's names, nights, payments, calls, reminders, documents, letters and packs are kept in Tallykeep's own storage, and left out of your phone's cloud backup.",
        'There is no account, and no advertising, analytics or tracking.',
      ],
    },
    {
      heading: 'When something leaves it',
      paragraphs: [
        'Only when you share or save a file yourself. A backup is encrypted with your passphrase. A PDF is not: anyone who receives it can read it, and a tribunal usually copies evidence to the other parent.',
        'Links to other organisations open in your browser or phone app, where their own privacy policies apply.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'Your app store handles payment under its own privacy policy. Tallykeep asks the store for prices and whether you have a plan, and sends it none of your records. The store gives us sales reports, never your card details.',
        "The plan appears in your store account's purchase history and receipts. Bear that in mind if someone else can see that account.",
      ],
    },
    {
      heading: 'Permissions',
      paragraphs: [
        'The camera, photos and files are used only for what you choose to add. Reminders are scheduled on the phone itself. Your phone checks your face, fingerprint or passcode, and tells Tallykeep only whether it matched.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Deleting a case removes its records, files and reminders from this phone. Temporary copies of anything you shared are removed when Tallykeep next starts. Deleting the app removes all your records. Neither affects backups or PDFs that you have saved elsewhere.',
      ],
    },
    {
      heading: 'Questions',
      paragraphs: [
        'Use the developer details on the Tallykeep page of your app store. Please do not send us your case records.',
      ],
    },
  ],
};
