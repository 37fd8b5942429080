import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ASSET_TYPES, type AssetType} from 'domain/assets/types';
import {ASSET_TYPE_LABELS} from 'domain/format/labels';
import {FieldFrame, Icon, PressableScale, Text} from 'src/components/common';
import {ASSET_APPEARANCE, createThemedStyles, RADII, SPACING, useTheme} from 'src/theme';

interface TypePickerProps {
  value: AssetType;
  onChange: (type: AssetType) => void;
}

export function TypePicker({value, onChange}: TypePickerProps): ReactElement {
  const {tones} = useTheme();
  const styles = useStyles();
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
  // Four to a row, or fewer where a narrow screen or large text leaves a label no room.
  tile: {
    flexGrow: 1,
    minWidth: '22%',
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
