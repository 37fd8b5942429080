import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {formatDate} from 'domain/format/dates';
import {Card, ListRow, SectionLabel} from 'src/components/common';
import type {SiteAssets} from 'src/components/history/SiteAssetsLoader';
import {useRecentImports} from 'src/hooks/useImports';

const STATE_APPEARANCE = {
  running: {icon: 'sync', tone: 'info', label: 'Importing'},
  done: {icon: 'check', tone: 'ok', label: 'Imported'},
  failed: {icon: 'error-outline', tone: 'fault', label: 'Stopped'},
} as const;

export function RecentImports({site, assets}: SiteAssets): ReactElement | null {
  const navigation = useNavigation();
  const imports = useRecentImports(site.id).data ?? [];
  return imports.length === 0 ? null : (
    <>
      <SectionLabel>Recent imports</SectionLabel>
      <Card padding="rows">
        {imports.map(({id, assetId, fileName, state, createdAt}) => {
          const {label, ...appearance} = STATE_APPEARANCE[state];
          const assetName = assets.find(asset => asset.id === assetId)?.name;
          return (
            <ListRow
              key={id}
              {...appearance}
              title={fileName}
              subtitle={[assetName, `${label} ${formatDate(site.utcOffsets, createdAt)}`]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => navigation.navigate('ImportStatus', {siteId: site.id, importId: id})}
            />
          );
        })}
      </Card>
    </>
  );
}
