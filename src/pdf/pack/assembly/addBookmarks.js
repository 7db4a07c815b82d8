import { PDFHexString, PDFName } from '@cantoo/pdf-lib';

/** Adds a flat outline of `{ title, page }`, which viewers open beside the document. */
export function addBookmarks({ context, catalog }, bookmarks) {
  const outlineRef = context.nextRef();
  const refs = bookmarks.map(() => context.nextRef());
  bookmarks.forEach(({ title, page }, index) =>
    context.assign(
      refs[index],
      context.obj({
        Title: PDFHexString.fromText(title),
        Parent: outlineRef,
        Prev: refs[index - 1],
        Next: refs[index + 1],
        Dest: [page.ref, 'Fit'],
      }),
    ),
  );
  context.assign(
    outlineRef,
    context.obj({ Type: 'Outlines', First: refs[0], Last: refs.at(-1), Count: refs.length }),
  );
  catalog.set(PDFName.of('Outlines'), outlineRef);
  catalog.set(PDFName.of('PageMode'), PDFName.of('UseOutlines'));
}
