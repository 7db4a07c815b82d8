import { colorString, StandardFonts } from '@cantoo/pdf-lib';
import { PACK_COLORS } from '../../../styles/packColors.js';

// Ideographs, emoji and the like are at most this many ems wide; other letters fit in one.
const FIRST_WIDE_CODE_POINT = 0x2000;
const WIDE_CHARACTER_EMS = 1.3;
const LETTER_EMS = 0.8;

export function getInk(colorName) {
  return colorString(PACK_COLORS[colorName]).rgb;
}

/** Helvetica, which has only Western European letters, with the means to measure any text. */
export function embedStandardFonts(pdf) {
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const emsByCharacter = new Map(
    regular
      .getCharacterSet()
      .map((codePoint) => String.fromCodePoint(codePoint))
      .map((character) => [character, regular.widthOfTextAtSize(character, 1)]),
  );

  function getCharacterEms(character) {
    const isWide = character.codePointAt(0) >= FIRST_WIDE_CODE_POINT;
    return emsByCharacter.get(character) ?? (isWide ? WIDE_CHARACTER_EMS : LETTER_EMS);
  }

  /** Exact for text in the regular font, and a generous estimate for other scripts. */
  function measureText(text, fontSize) {
    return [...text].reduce((total, character) => total + getCharacterEms(character), 0) * fontSize;
  }

  /** Breaks at spaces, and inside a word only when that word is wider than `maxWidth`. */
  function wrapText(text, fontSize, maxWidth) {
    const fitsLine = (line) => measureText(line.trimEnd(), fontSize) <= maxWidth;
    const tokens = (text.replace(/\s+/g, ' ').match(/\S+ ?/g) ?? []).flatMap((word) =>
      fitsLine(word) ? [word] : [...word],
    );
    const lines = [''];
    for (const token of tokens) {
      if (fitsLine(lines.at(-1) + token)) {
        lines[lines.length - 1] += token;
      } else {
        lines.push(token);
      }
    }
    return lines.map((line) => line.trim());
  }

  return {
    regular,
    bold,
    measureText,
    wrapText,
    canEncodeText: (text) => [...text].every((character) => emsByCharacter.has(character)),
  };
}
