import { chooseFiles, fillField, pickDate, pressButton, pressControl } from './preview.js';

// Month indexes from February 2024, mapped to the [dayOfMonth, pounds] that arrived in that month.
const IRREGULAR_TRANSFERS = {
  5: [[13, 400]],
  10: [],
  11: [],
  12: [[3, 1200]],
  20: [
    [2, 150],
    [20, 250],
  ],
  30: [],
  35: [[4, 250]],
};

/**
 * A Lloyds file for £400 due monthly from 1 Feb 2024 to 1 Jan 2027, with late, part and lump-sum
 * transfers from "S EXAMPLE". It has 34 of them and leaves £550 of arrears.
 */
function createThreeYearBankFile() {
  const lines = Array.from({ length: 36 }, (_, monthIndex) => {
    const month = String(((monthIndex + 1) % 12) + 1).padStart(2, '0');
    const year = 2024 + Math.floor((monthIndex + 1) / 12);
    const createLine = (day, description, debit, credit) =>
      `${String(day).padStart(2, '0')}/${month}/${year},FPI,'30-00-00,00000000,${description},${debit},${credit},`;
    return [
      ...(IRREGULAR_TRANSFERS[monthIndex] ?? [[1, 400]]).map(([day, pounds]) =>
        createLine(day, `S EXAMPLE MAINT ${year}${month}`, '', pounds.toFixed(2)),
      ),
      createLine(5, 'WATER CO', '31.20', ''),
      createLine(6, 'NORTHFIELD PRIMARY SCHOOL PAYROLL', '', '1480.55'),
      createLine(8, 'HMRC CHILD BENEFIT', '', '170.20'),
    ];
  });
  const headings =
    'Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance';
  const text = [headings, ...lines.flat().reverse()].join('\r\n');
  return { name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** Starts on the empty Payments section, and ends on the preview of a receiver's import. */
export async function previewThreeYearImport(page, captureScreen = async () => {}) {
  await pressButton(page, 'Set up a schedule');
  await fillField(page, 'Amount due each time', '400');
  await pickDate(page, 'First payment due', '2024-02-01');
  await pressControl(page, 'radio', /^Fill in from a bank statement/);
  await captureScreen('payments-schedule');
  await pressButton(page, 'Continue');
  await captureScreen('payments-bank-file');
  await chooseFiles(page, 'Choose a CSV file', createThreeYearBankFile());
  await pressControl(page, 'checkbox', /^S EXAMPLE/);
  await captureScreen('payments-bank-rows');
  await pressButton(page, 'Preview 34 transactions');
}

/** Starts on the empty Payments section of a receiver, and leaves £550.00 of arrears. */
export async function importThreeYearsOfPayments(page) {
  await previewThreeYearImport(page);
  await pressButton(page, 'Save 34 transactions');
}
