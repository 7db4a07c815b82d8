export const CHILD_AGE_ARTICLE = {
  id: 'child-age',
  icon: 'school',
  title: 'Our child is 16 or leaving education',
  summary: 'When maintenance ends, and which courses keep it going.',
  audience: 'both',
  keywords: [
    'when does it stop',
    'age 18',
    'age 20',
    'college',
    'sixth form',
    'university',
    'apprenticeship',
    'left school',
    'Child Benefit ended',
  ],
  relatedTemplates: ['changeOfCircumstances'],
  linksToCalculator: false,
  supportEntryIds: ['citizens-advice', 'gingerbread'],
  source: {
    label: 'When child maintenance stops (GOV.UK)',
    url: 'https://www.gov.uk/child-maintenance-service/when-child-maintenance-stops',
  },
  body: `
Maintenance doesn't stop on a child's 16th birthday. It runs to the 31 August on or after that birthday. If they stay in approved education or training, it can carry on until they turn 20.

Approved education means an average of more than 12 hours a week, at a level up to A level or its equivalent. University doesn't count, and nor does a course that an employer pays for.

When an older child leaves, maintenance runs to the next end of February, May, August or November. A child who marries or forms a civil partnership stops counting.

> **Time limit:** Report it as soon as you know. The change runs from the day the child stops counting, so a late report can leave an overpayment to sort out.

## What to do

1. Find out the course, its level, its weekly hours and when it ends.
2. If you get the Child Benefit, tell HMRC's Child Benefit office whether your child is staying on or leaving.
3. Tell the Child Maintenance Service (CMS) as well. Either parent can do this.
4. If you pay and think that your child has left, give the service the date and how you know. Keep paying until it confirms the end in writing.
5. If younger children are still in the case, check the new calculation. The amount falls but doesn't end.
6. If the service has the wrong date, [ask it to look again](article:reconsideration).

Arrears are still owed after regular maintenance ends. In Scotland, a young person in education may be able to claim support through the courts up to the age of 25.

## What to keep

- A letter from the school or college with the course and dates.
- Child Benefit letters.
- The final statement from the service.
`,
};
