import { create } from 'zustand';

const useTextSizeStore = create(() => ({ fontScale: 1 }));

/** Stands in for the phone's text size setting, which the browser does not report. */
export const fakeTextSize = {
  useFontScale: () => useTextSizeStore((state) => state.fontScale),
  setFontScale: (fontScale) => useTextSizeStore.setState({ fontScale }),
};
