import {
  AnnotationFlags,
  layoutMultilineText,
  layoutSinglelineText,
  PDFBool,
  PDFDropdown,
  PDFHexString,
  PDFName,
  PDFTextField,
} from '@cantoo/pdf-lib';

// Lengths are PDF points.
const MAX_FONT_SIZE = 10;
const MIN_FIELD_HEIGHT = 14;
const FIELD_INSET = { width: 4, height: 1 };

function isHidden(field) {
  const widgets = field.acroField.getWidgets();
  return widgets.length > 0 && widgets.every((widget) => widget.hasFlag(AnnotationFlags.Hidden));
}

/** Replaces each letter that `font` lacks with its unaccented form, such as "y" for "ŷ", or "?". */
function replaceUnsupportedCharacters(text, font) {
  const codePoints = font.getCharacterSet();
  const isSupported = (character) => codePoints.includes(character.codePointAt(0));
  return text.replace(
    /\S/gu,
    (character) => [character, character.normalize('NFD')[0]].find(isSupported) ?? '?',
  );
}

// pdf-lib pads and clips a field's text, so a shallow field would get an illegibly small size.
function heightenUnframedWidget(widget) {
  const rectangle = widget.getRectangle();
  const appearance = widget.getAppearanceCharacteristics();
  const isFramed = appearance?.getBorderColor() || appearance?.getBackgroundColor();
  if (!isFramed && rectangle.height > 0 && rectangle.height < MIN_FIELD_HEIGHT) {
    const y = rectangle.y - (MIN_FIELD_HEIGHT - rectangle.height) / 2;
    widget.setRectangle({ ...rectangle, y, height: MIN_FIELD_HEIGHT });
  }
}

// The standard font's metrics differ from those of the form's own, whose size may clip the text.
function fitFontSize(field, text, font) {
  const layoutText = field.isMultiline() ? layoutMultilineText : layoutSinglelineText;
  for (const widget of field.acroField.getWidgets()) {
    const { width, height } = widget.getRectangle();
    const bounds = {
      x: 0,
      y: 0,
      width: width - FIELD_INSET.width,
      height: height - FIELD_INSET.height,
    };
    const { fontSize } = layoutText(text, { alignment: field.getAlignment(), font, bounds });
    widget.setDefaultAppearance(`0 g /Helv ${Math.min(fontSize, MAX_FONT_SIZE)} Tf`);
  }
}

function hasCurrentAppearance(form, field) {
  const needsAppearances = form.acroForm.dict.lookup(PDFName.of('NeedAppearances'));
  return needsAppearances !== PDFBool.True && !field.needsAppearancesUpdate();
}

function redrawTextField(form, field) {
  field.disableRichFormatting();
  const font = form.getDefaultFont();
  const text = field.getText() ?? '';
  const drawableText = replaceUnsupportedCharacters(text, font);
  // The file's own font has already drawn text that the standard font cannot.
  if (drawableText !== text && hasCurrentAppearance(form, field)) {
    return;
  }
  field.acroField.getWidgets().forEach(heightenUnframedWidget);
  fitFontSize(field, drawableText, font);
  field.acroField.setValue(PDFHexString.fromText(drawableText));
  form.markFieldAsDirty(field.ref);
}

/**
 * Draws the values of a filled form onto its pages. Some writers store a value without drawing
 * it, so text and dropdown fields are redrawn first.
 */
export function flattenPdfForm(pdf) {
  const form = pdf.getForm();
  for (const field of form.getFields()) {
    if (isHidden(field)) {
      form.removeField(field);
    } else if (field instanceof PDFTextField) {
      redrawTextField(form, field);
    } else if (field instanceof PDFDropdown) {
      form.markFieldAsDirty(field.ref);
    }
  }
  form.flatten();
}
