import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getPageUrl} from 'domain/publicPages/links';
import {ErrorState, Screen, Skeleton, SkeletonCard, Stack} from 'src/components/common';
import {useDevice} from 'src/device';
import {useBackend} from 'src/networking/backend';
import type {RootScreenProps} from 'src/routes/types';
import {createThemedStyles, SPACING} from 'src/theme';

export function PublicPagePreviewScreen({route}: RootScreenProps<'PublicPagePreview'>): ReactElement {
  const styles = useStyles();
  const {WebPage} = useDevice().views;
  const pageUrl = getPageUrl(useBackend().functionsUrl, route.params.slug);
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  return (
    <Screen title="Preview" subtitle="What visitors see" isScrollable={false}>
      {state === 'failed' ? (
        <ErrorState
          message="The page couldn’t be loaded. Check your connection."
          onRetry={() => setState('loading')}
        />
      ) : (
        <View style={styles.page}>
          <WebPage uri={pageUrl} onLoad={() => setState('loaded')} onError={() => setState('failed')} />
          {state === 'loading' && (
            <Stack accessible aria-label="Loading" aria-busy style={styles.skeleton}>
              <Skeleton width="35%" height={14} />
              <Skeleton width="70%" height={30} />
              <SkeletonCard height={380} radius="large" />
              <Skeleton height={84} />
            </Stack>
          )}
        </View>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The page has margins of its own.
  page: {flex: 1, marginHorizontal: -SPACING.lg},
  skeleton: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    padding: SPACING.lg,
    backgroundColor: colors.page,
  },
}));
