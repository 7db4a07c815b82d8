const { text: readText } = require('node:stream/consumers');

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

let printerPromise;

function isPreviewRequest({ socket, headers }) {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress) &&
    LOOPBACK_HOST_PATTERN.test(headers.host) &&
    headers.origin === `http://${headers.host}`
  );
}

async function printRequestBody(request, response) {
  try {
    printerPromise ??= import('../node/chromiumPrinter.js').then((module) =>
      module.createChromiumPrinter(),
    );
    const html = await readText(request);
    const bytes = await (await printerPromise).printToPdf(html);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(bytes);
  } catch (error) {
    response.writeHead(500).end(error.message);
  }
}

/** Adds POST /print, which prints the request's HTML with Chromium for the browser preview. */
exports.addPrintRoute = (metroMiddleware) => (request, response, next) => {
  if (request.url !== '/print' || request.method !== 'POST') {
    return metroMiddleware(request, response, next);
  }
  if (!isPreviewRequest(request)) {
    return response.writeHead(403).end('POST /print accepts only the preview on loopback');
  }
  return printRequestBody(request, response);
};
