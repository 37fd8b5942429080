import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';

import {Card, SectionLabel} from 'src/components/common';
import {hasFormatting} from 'src/components/notebook/markdown';
import {MarkdownText} from 'src/components/notebook/MarkdownText';

export function NotePreview({control}: {control: Control<{body: string}>}): ReactElement | null {
  const body = useWatch({control, name: 'body'});
  return hasFormatting(body) ? (
    <>
      <SectionLabel>How it will look</SectionLabel>
      <Card>
        <MarkdownText>{body}</MarkdownText>
      </Card>
    </>
  ) : null;
}
