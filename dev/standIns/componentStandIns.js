import { DatePickerStandIn } from './DatePickerStandIn.js';
import { DOCUMENT_COMPONENT_STAND_INS } from './documentComponents.js';

/** The adapters that are React components, for the browser and for screen tests. */
export const COMPONENT_STAND_INS = {
  DatePicker: DatePickerStandIn,
  ...DOCUMENT_COMPONENT_STAND_INS,
};
