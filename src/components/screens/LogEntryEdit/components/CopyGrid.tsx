import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, PressableScale, Row} from 'src/components/common';
import {MediaTile} from 'src/components/logbook/MediaTile';
import {useDevice} from 'src/device';
import {getCopyUri, type MediaCopy} from 'src/sync/logbook/mediaFiles';
import {createThemedStyles, RADII, SIZES, SPACING} from 'src/theme';

const TILE_SIZE = 88;

interface CopyGridProps {
  copies: readonly MediaCopy[];
  onRemove: (copy: MediaCopy) => void;
}

export function CopyGrid({copies, onRemove}: CopyGridProps): ReactElement {
  const styles = useStyles();
  const {files} = useDevice();
  return (
    <Row gap="sm" wraps>
      {copies.map((copy, index) => (
        <View key={copy.path}>
          <MediaTile media={copy} uri={getCopyUri(files, copy)} size={TILE_SIZE} />
          <PressableScale
            aria-label={`Remove ${copy.kind}, ${index + 1} of ${copies.length}`}
            onPress={() => onRemove(copy)}
            style={styles.removeTarget}>
            <View style={styles.removeMark}>
              <Icon name="close" size={16} />
            </View>
          </PressableScale>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  removeTarget: {
    position: 'absolute',
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeMark: {padding: SPACING.xs, borderRadius: RADII.full, backgroundColor: colors.card},
}));
