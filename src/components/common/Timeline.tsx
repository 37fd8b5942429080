import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, SPACING, type IconName, type Tone} from 'src/theme';

import {IconContainer} from './IconContainer';
import {Row, Stack} from './Stack';
import {Text} from './Text';

export interface TimelineEvent {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string | null;
  time: string;
}

/** Events joined by a line, for use inside a card. */
export function Timeline({events}: {events: readonly TimelineEvent[]}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {events.map(({icon, tone, title, detail, time}, index) => {
        const isLast = index === events.length - 1;
        return (
          <Row key={index} accessible align="stretch">
            <View style={styles.rail}>
              <IconContainer icon={icon} tone={tone} size={28} isRound />
              {!isLast && <View style={styles.line} />}
            </View>
            <Stack gap="none" isFlexible style={[styles.text, !isLast && styles.spaced]}>
              <Text variant="bodySmall">{title}</Text>
              {detail ? (
                <Text variant="caption" color="secondary">
                  {detail}
                </Text>
              ) : null}
            </Stack>
            <Text variant="caption" color="secondary" style={styles.text}>
              {time}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  rail: {alignItems: 'center'},
  line: {flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border},
  text: {paddingTop: SPACING.xs},
  spaced: {paddingBottom: SPACING.xxl},
}));
