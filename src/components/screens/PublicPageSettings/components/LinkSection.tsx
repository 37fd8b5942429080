import type {ReactElement} from 'react';

import {buildEmbedSnippet, getPageUrl} from 'domain/publicPages/links';
import {
  Button,
  Card,
  CodeBlock,
  CollapsibleCard,
  SectionLabel,
  showToast,
  Stack,
  Text,
} from 'src/components/common';
import {useDevice} from 'src/device';
import {useBackend} from 'src/networking/backend';

export function LinkSection({slug}: {slug: string}): ReactElement {
  const {sharing} = useDevice();
  const pageUrl = getPageUrl(useBackend().functionsUrl, slug);
  const shareLink = (): Promise<void> =>
    sharing.shareText(pageUrl).catch(() => showToast('The link couldn’t be shared. Try again.', 'error'));
  return (
    <>
      <SectionLabel>Link</SectionLabel>
      <Card>
        <Stack>
          <CodeBlock code={pageUrl} name="link" />
          <Button label="Share link" icon="share" variant="secondary" isCompact onPress={shareLink} />
        </Stack>
      </Card>
      <CollapsibleCard
        title="Embed on a website"
        summary="A live card for your own home page"
        icon="code"
        tone="info">
        <Text variant="bodySmall" color="secondary">
          Paste this into your website’s HTML.
        </Text>
        <CodeBlock code={buildEmbedSnippet(pageUrl)} name="embed code" />
      </CollapsibleCard>
    </>
  );
}
