// Lengths are PDF points.
export const A4_PAGE = { width: 595, height: 842 };
export const PAGE_MARGINS = { top: 54, right: 54, bottom: 60, left: 54 };
