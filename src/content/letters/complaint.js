import { describeEnclosures, EVIDENCE_QUESTION, introduceText } from './sharedWording.js';

export const COMPLAINT = {
  title: 'Complaint',
  subject: 'Complaint',
  description: 'Delay, lost papers, wrong advice or no action.',
  icon: 'megaphone',
  notice:
    "A complaint doesn't change a calculation, and it doesn't pause the 30 days for challenging one.",
  // The service aims to resolve a complaint in 15 working days.
  chaseDayCount: 21,
  questions: [
    {
      name: 'events',
      type: 'longText',
      label: 'What happened, and when?',
      hint: 'One event on each line, in date order.',
      requiredMessage: 'Say what happened, with dates.',
      offersCalls: true,
    },
    {
      name: 'effect',
      type: 'longText',
      label: 'How has it affected you?',
      hint: 'Include any money lost, and any effect on the children.',
      requiredMessage: 'Say how this has affected you.',
    },
    {
      name: 'remedy',
      type: 'longText',
      label: 'What would put it right?',
      hint: 'For example an apology, a correction or action by a set date.',
      requiredMessage: 'Say what you want the service to do.',
    },
    EVIDENCE_QUESTION,
  ],
  composeParagraphs: ({ answers }) => [
    'I am making a formal complaint about the way my case has been handled.',
    introduceText('This is what happened:', answers.events),
    introduceText('This is the effect it has had:', answers.effect),
    introduceText('To put it right, I ask for the following:', answers.remedy),
    describeEnclosures(answers.evidence),
    'Please acknowledge this complaint and reply in writing. I understand that you aim to resolve complaints within 15 working days.',
    'If you cannot resolve it, please escalate it and send me your final response, so that I can take it to the Independent Case Examiner.',
  ],
};
