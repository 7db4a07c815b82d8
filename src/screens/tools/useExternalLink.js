import { useState } from 'react';
import { Card } from '../../components/cards/Card.js';
import { AppText } from '../../components/common/AppText.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { useServiceContext } from '../../context/ServiceContext.js';

// iOS can also reject a call link when the user cancels its prompt, so the title blames nothing.
const FALLBACK_TEXT = {
  call: { title: "The call didn't start", instruction: 'Dial this number from any phone.' },
  text: { title: "Couldn't start the text", instruction: 'Text this number from any mobile.' },
  website: { title: "Couldn't open the website", instruction: 'Type this address into a browser.' },
};

function LinkFallbackSheet({ link, onClose }) {
  const { title, instruction } = FALLBACK_TEXT[link.type];
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{instruction}</AppText>
      <Card>
        <AppText variant="screenTitle" color="brandText" align="center" selectable>
          {link.displayText}
        </AppText>
      </Card>
    </Sheet>
  );
}

/** Render `fallbackSheet`: it shows the number or address when no app can open the link. */
export function useExternalLink() {
  const { linking } = useServiceContext();
  const [failedLink, setFailedLink] = useState(null);
  return {
    openLink: (link) => linking.openUrl(link.url).catch(() => setFailedLink(link)),
    fallbackSheet: failedLink && (
      <LinkFallbackSheet link={failedLink} onClose={() => setFailedLink(null)} />
    ),
  };
}
