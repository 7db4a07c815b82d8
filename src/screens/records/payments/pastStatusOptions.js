/** The answers about past amounts due that both a schedule and a bank import offer. */
export function createPastStatusOptions({ label, verb }) {
  return [
    { value: 'paid', label: `${label} in full`, description: 'Each on its due date' },
    { value: 'unpaid', label: `Not ${verb}`, description: 'They count as arrears' },
  ];
}
