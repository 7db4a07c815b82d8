import { DatePickerStandIn } from './DatePickerStandIn.js';
import { DOCUMENT_COMPONENT_STAND_INS } from './documentComponents.js';
import { fakeTextSize } from './fakeTextSize.js';

/** The adapters that are React components or hooks, for the browser and for screen tests. */
export const COMPONENT_STAND_INS = {
  DatePicker: DatePickerStandIn,
  textSize: fakeTextSize,
  ...DOCUMENT_COMPONENT_STAND_INS,
};
