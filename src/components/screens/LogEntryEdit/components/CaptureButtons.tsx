import type {ReactElement} from 'react';

import {Icon, PressableScale, Row, Text} from 'src/components/common';
import {createThemedStyles, RADII, SPACING, type IconName} from 'src/theme';

import type {CaptureSource} from '../useCapture';

const SOURCES: {source: CaptureSource; icon: IconName; label: string; accessibilityLabel: string}[] = [
  {source: 'photo', icon: 'photo-camera', label: 'Photo', accessibilityLabel: 'Take photo'},
  {source: 'video', icon: 'videocam', label: 'Video', accessibilityLabel: 'Record video'},
  {source: 'library', icon: 'photo-library', label: 'Library', accessibilityLabel: 'Choose from library'},
];

interface CaptureButtonsProps {
  isDisabled: boolean;
  isCameraDenied: boolean;
  onPress: (source: CaptureSource) => void;
}

export function CaptureButtons({isDisabled, isCameraDenied, onPress}: CaptureButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm">
      {SOURCES.map(({source, icon, label, accessibilityLabel}) => {
        const isUnavailable = isDisabled || (isCameraDenied && source !== 'library');
        return (
          <PressableScale
            key={source}
            aria-label={accessibilityLabel}
            disabled={isUnavailable}
            onPress={() => onPress(source)}
            style={styles.button}>
            <Icon name={icon} size={26} color={isUnavailable ? 'tertiary' : 'accent'} />
            <Text variant="bodySmall" weight="semibold" color={isUnavailable ? 'tertiary' : 'primary'}>
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
