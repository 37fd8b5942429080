import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Site} from 'domain/sites/types';
import type {IsoDate} from 'domain/time';
import {Card, IconContainer, QuantityText, Row, Stack, StatusLine, Text} from 'src/components/common';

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
          <Text weight="semibold" numberOfLines={2}>
            {site.name}
          </Text>
          <StatusLine status={card.status} label={card.statusLabel} />
        </Stack>
        <Stack gap="none" align="flex-end" style={styles.figures}>
          <QuantityText quantity={card.power} variant="subheading" />
          {card.context !== null && (
            <Text
              variant="micro"
              weight="regular"
              align="right"
              color={card.isUnderperforming ? 'warning' : 'secondary'}>
              {card.context}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingVertical: 14},
  figures: {maxWidth: '38%'},
});
