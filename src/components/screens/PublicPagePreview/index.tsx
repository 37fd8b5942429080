import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getPageUrl} from 'domain/publicPages/links';
import {ErrorState, Screen} from 'src/components/common';
import {useDevice} from 'src/device';
import {useBackend} from 'src/networking/backend';
import type {RootScreenProps} from 'src/routes/types';
import {SPACING} from 'src/theme';

export function PublicPagePreviewScreen({route}: RootScreenProps<'PublicPagePreview'>): ReactElement {
  const {WebPage} = useDevice().views;
  const pageUrl = getPageUrl(useBackend().functionsUrl, route.params.slug);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Screen title="Preview" subtitle="What visitors see" isScrollable={false}>
      {hasFailed ? (
        <ErrorState
          message="The page couldn’t be loaded. Check your connection."
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <View style={styles.page}>
          <WebPage uri={pageUrl} onError={() => setHasFailed(true)} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The page has margins of its own.
  page: {flex: 1, marginHorizontal: -SPACING.lg},
});
