import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Card, ListRow, Stack, Text} from 'src/components/common';
import {Landscape} from 'src/components/illustrations/Landscape';
import {RADII, SPACING} from 'src/theme';

/** What a manager sees until the organisation has a site. */
export function FirstSiteGuide(): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
      <View style={styles.picture}>
        <Landscape />
        <Stack gap="xs" style={styles.heading}>
          <Text role="heading" variant="heading" color="onSummary">
            Your portfolio starts here
          </Text>
          <Text color="onSummaryMuted">Three steps to live figures</Text>
        </Stack>
      </View>
      <Card padding="rows">
        <ListRow
          icon="add-location-alt"
          tone="accent"
          title="Add a site"
          subtitle="A roof, a wind farm or a depot"
        />
        <ListRow
          icon="solar-power"
          tone="solar"
          title="Add its assets"
          subtitle="Panels, turbines, batteries and meters"
        />
        <ListRow
          icon="sensors"
          tone="info"
          title="Bring in readings"
          subtitle="From a logger, a file or by hand"
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md},
  picture: {flexGrow: 1, minHeight: 260, padding: SPACING.xl, borderRadius: RADII.large, overflow: 'hidden'},
  heading: {maxWidth: '85%'},
});
