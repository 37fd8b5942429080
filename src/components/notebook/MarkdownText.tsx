import type {ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
import ParsedText from 'react-native-parsed-text';

import {Row, showToast, Stack, Text} from 'src/components/common';
import {createThemedStyles, FONTS, SPACING, TYPOGRAPHY} from 'src/theme';

import {INLINE_PATTERNS, parseBlocks} from './markdown';

function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('This link can’t be opened on your phone.', 'error'));
}

function getInnerText(_match: string, groups: string[]): string {
  return groups[1];
}

function InlineText({text, isHeading}: {text: string; isHeading: boolean}): ReactElement {
  const styles = useStyles();
  const link = {style: styles.link, role: 'link'} as const;
  return (
    <ParsedText
      selectable
      maxFontSizeMultiplier={2}
      style={[styles.text, isHeading && styles.bold]}
      parse={[
        {pattern: INLINE_PATTERNS.code, style: styles.code, renderText: getInnerText},
        {...link, pattern: INLINE_PATTERNS.url, onPress: openLink},
        {pattern: INLINE_PATTERNS.bold, style: styles.bold, renderText: getInnerText},
        {
          ...link,
          pattern: INLINE_PATTERNS.phone,
          onPress: phone => openLink(`tel:${phone.replace(/[ -]/g, '')}`),
        },
      ]}>
      {text}
    </ParsedText>
  );
}

export function MarkdownText({children}: {children: string}): ReactElement {
  return (
    <Stack gap="xs">
      {parseBlocks(children).map(({text, marker, isHeading}, index) =>
        marker === null ? (
          <InlineText key={index} text={text} isHeading={isHeading} />
        ) : (
          <Row key={index} gap="xs" align="flex-start">
            <Text color="secondary" style={layoutStyles.marker}>
              {marker}
            </Text>
            <Stack isFlexible>
              <InlineText text={text} isHeading={false} />
            </Stack>
          </Row>
        ),
      )}
    </Stack>
  );
}

const layoutStyles = StyleSheet.create({marker: {minWidth: SPACING.lg}});

const useStyles = createThemedStyles(({text, tones}) => ({
  text: {...TYPOGRAPHY.body, color: text.primary},
  bold: {fontFamily: FONTS.semibold},
  code: {fontFamily: FONTS.medium, backgroundColor: tones.neutral.tint},
  link: {color: text.accent, textDecorationLine: 'underline'},
}));
