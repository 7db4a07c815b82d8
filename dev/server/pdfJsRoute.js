const { readFile } = require('node:fs/promises');
const path = require('node:path');

const PACKAGE_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const URL_PATTERN = /^\/pdfjs\/((?:build|standard_fonts)\/\w[\w.-]*)$/;

/** Adds GET /pdfjs/..., which serves PDF.js and its fonts to the browser preview's PDF viewer. */
exports.addPdfJsRoute = (nextMiddleware) => (request, response, next) => {
  const [, relativePath] = URL_PATTERN.exec(request.url) ?? [];
  if (!relativePath) {
    return nextMiddleware(request, response, next);
  }
  const contentType = relativePath.endsWith('.mjs')
    ? 'text/javascript'
    : 'application/octet-stream';
  return readFile(path.join(PACKAGE_DIRECTORY, relativePath)).then(
    (bytes) => response.writeHead(200, { 'Content-Type': contentType }).end(bytes),
    () => response.writeHead(404).end(),
  );
};
