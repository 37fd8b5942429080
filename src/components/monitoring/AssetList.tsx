import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Button, Card, ListRow, QuantityText, StatusLine} from 'src/components/common';

import type {AssetRowViewModel} from './assetRowViewModel';

const COLLAPSED_ROW_COUNT = 8;

/** Each row opens its asset on top of the current screen, so that Back climbs the component tree. */
export function AssetList({siteId, rows}: {siteId: string; rows: AssetRowViewModel[]}): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card padding="rows">
      {visibleRows.map(row => (
        <ListRow
          key={row.id}
          icon={row.icon}
          tone={row.tone}
          title={row.name}
          subtitle={<StatusLine status={row.status} label={row.statusLabel} />}
          trailing={row.power && <QuantityText quantity={row.power} variant="bodyLarge" />}
          accessibilityLabel={row.accessibilityLabel}
          onPress={() => navigation.dispatch(StackActions.push('AssetDetail', {siteId, assetId: row.id}))}
        />
      ))}
      {visibleRows.length < rows.length && (
        <Button
          label={`Show all ${rows.length}`}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
