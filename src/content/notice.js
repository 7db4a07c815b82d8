/** The independence and no-legal-advice notice, shown at first run and under About. */
export const NOTICE_POINTS = [
  {
    icon: 'flag',
    title: 'Tallykeep is independent',
    subtitle:
      'It is not part of the government or the Child Maintenance Service, and it sends them nothing.',
  },
  {
    icon: 'library',
    title: 'It does not give legal advice',
    subtitle:
      'The guides and letters are general information. For advice on your own case, see Support under Tools.',
  },
  {
    icon: 'calculator',
    title: 'Figures come from your records',
    subtitle:
      "The service's own figures may differ. A date printed on one of its letters always comes first.",
  },
  {
    icon: 'phone-portrait',
    title: 'This phone holds the only copy',
    subtitle:
      "Your records are left out of your phone's cloud backup. Make your own backup in Settings, and keep it somewhere safe.",
  },
];
