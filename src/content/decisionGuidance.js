/** What each deadline is for. Late requests: SI 2012/2677, regulation 15; SI 2008/2685, rule 22. */
export const DEADLINE_GUIDANCE = {
  reconsideration: {
    rule: '30 days from the date on the letter',
    arrival: 'Your request for a mandatory reconsideration must reach the service by then.',
    lateMessage:
      'You can still ask. Do it now and explain the delay: the longer you leave it, the stronger your reasons need to be.',
    articleId: 'reconsideration',
    articleLabel: 'How to challenge a decision',
    lateArticleId: 'late-reconsideration',
  },
  appeal: {
    rule: 'One month from the date on the notice',
    arrival:
      'Your appeal must reach the tribunal by then. Use form SSCS2, except in Northern Ireland.',
    lateMessage:
      'The tribunal can accept a late appeal for up to 12 more months. Send it now and give your reasons for the delay.',
    articleId: 'appeal',
    articleLabel: 'How to appeal',
    lateArticleId: 'appeal',
  },
  caseExaminer: {
    rule: 'Six months from the date on the letter',
    arrival: 'Your complaint must reach the Independent Case Examiner by then.',
    lateMessage:
      'The Independent Case Examiner may no longer take your complaint. Ask them now, and get advice on going to the Ombudsman through an MP.',
    articleId: 'complaint',
    articleLabel: 'How to take a complaint further',
    lateArticleId: 'complaint',
  },
};

export const LETTER_DATE_NOTICE = 'If your letter gives a different date, follow the letter.';

export const STAGE_GUIDANCE = {
  received: "Update the stage once you've challenged it, or close it if you accept it.",
  noticeReceived: "Update the stage once you've appealed, or close it if you accept the outcome.",
  reconsiderationRequested:
    'Payments stay due while you wait. When the notice arrives, update the stage straight away: you have one month from its date to appeal.',
  appealed: 'Add every letter you get about it to your documents, and follow any dates they give.',
  closed: 'Nothing more to do. It stays in your records and can go in a dispute pack.',
};
