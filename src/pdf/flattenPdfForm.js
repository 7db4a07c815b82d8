import { AnnotationFlags, PDFBool, PDFDropdown, PDFName, PDFTextField } from '@cantoo/pdf-lib';

function isHidden(field) {
  const widgets = field.acroField.getWidgets();
  return widgets.length > 0 && widgets.every((widget) => widget.hasFlag(AnnotationFlags.Hidden));
}

/** Replaces each letter that `font` lacks with its unaccented form, such as "y" for "ŷ". */
function removeUnsupportedAccents(text, font) {
  const codePoints = new Set(font.getCharacterSet());
  return text.replace(/[^\s]/gu, (character) =>
    codePoints.has(character.codePointAt(0)) ? character : [...character.normalize('NFD')][0],
  );
}

function refreshTextField(form, field) {
  field.disableRichFormatting();
  const text = field.getText() ?? '';
  const font = form.getDefaultFont();
  const codePoints = new Set(font.getCharacterSet());
  const isDrawable = [...text.replace(/\s/g, '')].every((character) =>
    codePoints.has(character.codePointAt(0)),
  );
  const hasCurrentAppearance =
    !field.needsAppearancesUpdate() &&
    form.acroForm.dict.lookup(PDFName.of('NeedAppearances')) !== PDFBool.True;
  // The file's own font draws text that the standard font cannot.
  if (isDrawable || !hasCurrentAppearance) {
    field.removeMaxLength();
    field.setText(removeUnsupportedAccents(text, font));
  }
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
      refreshTextField(form, field);
    } else if (field instanceof PDFDropdown) {
      form.markFieldAsDirty(field.ref);
    }
  }
  form.flatten();
}
