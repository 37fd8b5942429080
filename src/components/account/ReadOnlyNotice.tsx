import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Notice} from 'src/components/common';
import {useIsAuthReachable} from 'src/hooks/useIsAuthReachable';
import {useIsOnline} from 'src/hooks/useIsOnline';
import {SPACING} from 'src/theme';

/** Shown while Firebase Auth does not answer. Offline, each screen has its own notice. */
export function ReadOnlyNotice(): ReactElement | null {
  const isAuthReachable = useIsAuthReachable();
  const isOnline = useIsOnline();
  return isAuthReachable || !isOnline ? null : (
    <View style={styles.container}>
      <Notice tone="warning" icon="lock-outline" message="Read-only for now: sign-in can’t be reached." />
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm}});
