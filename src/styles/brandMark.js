/** Five tally marks in a 100 by 100 box, shared by the app's logo and its icon files. */
export const BRAND_MARK = {
  path: 'M31 29V71 M43.7 29V71 M56.3 29V71 M69 29V71 M21 62L79 38',
  strokeWidth: 6.5,
  cornerRadius: 28,
};
