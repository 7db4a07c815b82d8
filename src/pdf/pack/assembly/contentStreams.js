import { PDFContentStream } from '@cantoo/pdf-lib';

/** Registers a few `operators` as a stream. Compressing so little would only cost time. */
export function registerContentStream({ context }, operators) {
  return context.register(PDFContentStream.of(context.obj({}), operators, false));
}

/** Returns how far a viewer turns `page` clockwise: 0, 90, 180 or 270. */
export function getRotationDegrees(page) {
  return (((Math.round(page.getRotation().angle / 90) * 90) % 360) + 360) % 360;
}
