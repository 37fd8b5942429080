import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import type {MediaProperties} from 'domain/logbook/media';
import {Icon, Text} from 'src/components/common';
import {createThemedStyles, RADII} from 'src/theme';

import {formatVideoLength} from './viewModel';

interface MediaTileProps {
  media: MediaProperties;
  /** Of a photo. Without it the tile shows an icon. */
  uri?: string | null;
  size: number;
}

export function MediaTile({media: {kind, durationSec}, uri, size}: MediaTileProps): ReactElement {
  return (
    <View style={[useStyles().tile, {width: size, height: size}]}>
      <Icon name={kind === 'photo' ? 'image' : 'play-circle'} size={24} color="secondary" />
      {durationSec !== null && (
        <Text variant="micro" color="secondary" maxFontSizeMultiplier={1.3}>
          {formatVideoLength(durationSec)}
        </Text>
      )}
      {kind === 'photo' && uri ? (
        <Image source={{uri}} resizeMode="cover" resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({tones}) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.small,
    backgroundColor: tones.neutral.tint,
  },
}));
