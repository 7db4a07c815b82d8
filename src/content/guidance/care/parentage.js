export const PARENTAGE_ARTICLE = {
  id: 'parentage',
  icon: 'finger-print',
  title: 'We disagree about who the parent is',
  summary: 'When the service presumes parentage, and how a DNA test fits in.',
  audience: 'both',
  keywords: [
    'DNA test',
    'paternity',
    'not the father',
    'not my child',
    'birth certificate',
    'denies',
    'parentage',
    'refund',
  ],
  relatedTemplates: [],
  linksToCalculator: false,
  supportEntryIds: ['citizens-advice', 'rights-of-women', 'both-parents-matter'],
  source: {
    label: 'Disagreements about parentage (GOV.UK)',
    url: 'https://www.gov.uk/child-maintenance-service/disagreements-about-parentage',
  },
  body: `
When someone says that they aren't a child's parent, the Child Maintenance Service (CMS) first checks whether the law lets it presume that they are. It can do so if, for example, they:

- Were married to, or the civil partner of, the mother at any time between conception and birth.
- Are named on the birth certificate.
- Have been shown to be the parent by a DNA test.
- Adopted the child, or are the legal parent under a surrogacy order.

A presumed parent has to pay until they prove otherwise. If there is no presumption, payments wait until the question is settled. They are then backdated if parentage is confirmed.

> **Time limit:** There is none for correcting a decision about someone who isn't the parent. But a refund may cover only payments made after they denied it, so raise it early.

## What to do if you are named

1. Tell the service in writing that you dispute parentage, and why.
2. Ask how to take an approved DNA test and what it costs. You need an approved test or a court declaration, so check before buying a kit.
3. Keep paying if you are presumed to be the parent. If payments are on hold, consider putting the money aside.
4. If you are shown not to be the parent, ask about a refund of the test fee and your payments.

## What to do if you applied

1. Send the service anything that supports a presumption.
2. Reply promptly if it asks you and the child to take a test.

A dispute about parentage goes to a court, not to the usual tribunal. Get advice before either of you refuses a test.

## What to keep

Keep certificates, court orders, test results and the dated letter that first raised the dispute.
`,
};
