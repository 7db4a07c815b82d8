/** The dispute pack's inks. Greys are dark or light enough to survive a photocopier. */
export const PACK_COLORS = {
  text: '#000000',
  secondaryText: '#444444',
  rule: '#B5B5B5',
  shade: '#EEEEEE',
  paper: '#FFFFFF',
  accent: '#5B21B6',
};
