export const DOMESTIC_ABUSE_ARTICLE = {
  id: 'domestic-abuse',
  icon: 'shield-checkmark',
  title: "I'm worried about abuse or being found",
  summary: 'Using the service without contact, and keeping your address private.',
  audience: 'both',
  keywords: [
    'domestic abuse',
    'violence',
    'scared',
    'afraid',
    'unsafe',
    'threats',
    'harassment',
    'stalking',
    'coercive control',
    'refuge',
    'hide my address',
    'safety',
  ],
  relatedTemplates: [],
  linksToCalculator: false,
  supportEntryIds: [
    'national-domestic-abuse-helpline',
    'mens-advice-line',
    'live-fear-free',
    'scotland-abuse-helpline',
    'northern-ireland-abuse-helpline',
  ],
  source: {
    label: 'Using the Child Maintenance Service (GOV.UK)',
    url: 'https://www.gov.uk/making-child-maintenance-arrangement/using-child-maintenance-service',
  },
  body: `
> **In danger now?** [Call 999](tel:999). If you can't speak and are on a mobile, press 55 when prompted.

Abuse can happen to either parent, and it includes threats and control through money. You don't have to contact the other parent to use the Child Maintenance Service (CMS).

The service shares your name and your child's name with the other parent, but not your address. You can raise a safety concern at any point in your case.

## What to do

1. Talk to a helpline below if you can, before you apply or challenge anything. They can help you plan for how the other parent may react.
2. Tell the service about the abuse. Say if it would be unsafe for the other parent to learn your location or a new name.
3. Ask the service for a letter to open a bank account with a sort code that doesn't show where you live.
4. If direct payments feel unsafe, you can ask for [Collect and Pay](article:payment-methods). The service decides, so ask about the fees too.
5. If you move, tell the service your new address within 7 days, and remind it of your concern.

## Before you send evidence

The other parent normally sees the evidence for a variation, and a tribunal copies appeal papers to both of you. You can ask the tribunal to withhold your address and your child's.

Check every page yourself. Bank statements, school letters and photos can all give away a place.

## Your phone

Turn on Tallykeep's lock in Settings. Remember that calls, websites and files you share may still show elsewhere on your phone.

## What to keep

Only if it is safe, keep threatening messages, police reference numbers, any protective order, and the date that you told the service.
`,
};
