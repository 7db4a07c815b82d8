// An external link is `{ type, url, displayText }`, where `type` is `call`, `text` or `website`.

const URL_PREFIXES = { call: 'tel:', text: 'sms:', website: 'https://' };

/** `displayText` is a phone number, or a web address without its scheme. */
export function createLink(type, displayText) {
  return { type, displayText, url: URL_PREFIXES[type] + displayText.replaceAll(' ', '') };
}

export function parseLink(url) {
  const [type, prefix] = Object.entries(URL_PREFIXES).find(([, value]) => url.startsWith(value));
  return createLink(type, url.slice(prefix.length));
}

export function listContactLinks({ phone, textNumber, website }) {
  return Object.entries({ call: phone, text: textNumber, website })
    .filter(([, displayText]) => displayText)
    .map(([type, displayText]) => createLink(type, displayText));
}

/** Returns the ID in an `article:ID` link, or null for any other `url`. */
export function parseArticleId(url) {
  return /^article:(.+)$/.exec(url)?.[1] ?? null;
}
