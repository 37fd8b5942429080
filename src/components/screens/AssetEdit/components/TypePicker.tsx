import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {ASSET_TYPES, type AssetType} from 'domain/assets/types';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {FieldFrame, Icon, PressableScale, Text} from 'src/components/common';
import {ASSET_APPEARANCE, createThemedStyles, RADII, SPACING, useTheme} from 'src/theme';

/** Fits the longest label. Four tiles share a row, or fewer on a narrow screen or with large text. */
const MIN_TILE_WIDTH = 78;

interface TypePickerProps {
  value: AssetType;
  onChange: (type: AssetType) => void;
}

export function TypePicker({value, onChange}: TypePickerProps): ReactElement {
  const {tones} = useTheme();
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <FieldFrame label="Type">
      <View role="radiogroup" aria-label="Type" style={styles.grid}>
        {ASSET_TYPES.map(type => {
          const {icon, tone} = ASSET_APPEARANCE[type];
          const isSelected = type === value;
          return (
            <PressableScale
              key={type}
              role="radio"
              aria-label={ASSET_TYPE_LABELS[type]}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[
                styles.tile,
                {minWidth},
                isSelected && {borderColor: tones[tone].text, backgroundColor: tones[tone].tint},
              ]}>
              <Icon name={icon} size={26} color={tone} />
              <Text
                variant="micro"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}>
                {ASSET_TYPE_LABELS[type]}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: 2,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
