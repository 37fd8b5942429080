import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Site} from 'domain/sites/types';
import type {IsoDate} from 'domain/time';
import {Card, IconContainer, QuantityText, Row, Stack, StatusLine, Text} from 'src/components/common';
import {SPACING} from 'src/theme';

import {buildSiteCard} from '../siteCardViewModel';

interface SiteCardProps {
  site: Site;
  /** The site's local date. It takes the place of the time, which would render every card on each update. */
  today: IsoDate;
  onOpen: (siteId: string) => void;
}

export const SiteCard = memo(function SiteCard({site, today, onOpen}: SiteCardProps): ReactElement {
  const card = buildSiteCard(site, today);
  return (
    <Card accessibilityLabel={card.accessibilityLabel} onPress={() => onOpen(site.id)} style={styles.card}>
      <Row>
        <IconContainer icon={card.icon} tone={card.tone} size={44} />
        <Stack gap="none" isFlexible>
          <Row gap="sm">
            <Text weight="semibold" numberOfLines={2} style={styles.name}>
              {site.name}
            </Text>
            <View>
              <QuantityText quantity={card.power} variant="subheading" />
            </View>
          </Row>
          <View style={styles.details}>
            <StatusLine status={card.status} label={card.statusLabel} />
            {card.context !== null && (
              <Text variant="micro" weight="regular" color={card.isUnderperforming ? 'warning' : 'secondary'}>
                {card.context}
              </Text>
            )}
          </View>
        </Stack>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingVertical: 14},
  name: {flex: 1, minWidth: 0},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
