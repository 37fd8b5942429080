import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg from 'react-native-svg';

import {formatCount} from 'domain/format/numbers';
import type {Site} from 'domain/sites/types';
import {Card, FittedText, Icon, QuantityText, Row, StatusLine, Text} from 'src/components/common';
import {useIsMotionEnabled} from 'src/hooks/useIsMotionEnabled';
import {useLayoutWidth} from 'src/hooks/useLayoutWidth';
import {createThemedStyles, RADII, SPACING, useTheme} from 'src/theme';

import {calculateFlowLayout, NODE_COLUMN_WIDTH, NODE_SIZE} from '../flowLayout';
import {buildFlow, type FlowViewModel} from '../flowViewModel';
import {FlowLine} from './FlowLine';

/** The diagram has fixed columns, which larger text would overflow. */
const MAX_FONT_SCALE = 1.15;

function getHubSize(hub: FlowViewModel['hub']): number {
  if (hub === null) {
    return 40;
  }
  return hub.label === 'on site' ? 62 : 82;
}

export function EnergyFlowCard({site, isLive}: {site: Site; isLive: boolean}): ReactElement {
  const {tones, colors} = useTheme();
  const styles = useStyles();
  const isMotionEnabled = useIsMotionEnabled();
  const {width, onLayout} = useLayoutWidth();
  const {fontScale} = useWindowDimensions();
  const {nodes, hub, accessibilityLabel} = buildFlow(site);
  const layout = calculateFlowLayout(nodes.length, width, Math.max(1, fontScale));
  const hubSize = getHubSize(hub);
  const {offlineAssetCount} = site.summary;
  const offlineNote =
    offlineAssetCount > 0 && `${formatCount(offlineAssetCount, 'offline asset')} not counted`;

  return (
    <Card
      accessibilityLabel={offlineNote ? `${accessibilityLabel}, ${offlineNote}` : accessibilityLabel}
      style={styles.card}>
      <View onLayout={onLayout} style={[{height: layout.height}, width === 0 && styles.unmeasured]}>
        <Svg width={width} height={layout.height}>
          {nodes.map((node, index) => (
            <FlowLine
              key={node.key}
              node={node}
              path={layout.nodes[index].path}
              isAnimated={isLive && isMotionEnabled}
            />
          ))}
        </Svg>
        {nodes.map(({key, icon, tone, label, power, direction}, index) => (
          <View
            key={key}
            style={[
              styles.node,
              {
                left: layout.nodes[index].x - NODE_COLUMN_WIDTH / 2,
                top: layout.nodes[index].y - NODE_SIZE / 2,
              },
            ]}>
            <View
              style={[styles.ring, {borderColor: direction === 'none' ? colors.border : tones[tone].fill}]}>
              <Icon name={icon} color={tone} />
            </View>
            <QuantityText quantity={power} variant="bodyLarge" />
            <FittedText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </FittedText>
          </View>
        ))}
        <View
          style={[
            styles.hub,
            {
              width: hubSize,
              height: hubSize,
              left: layout.hub.x - hubSize / 2,
              top: layout.hub.y - hubSize / 2,
            },
          ]}>
          {hub === null ? (
            <Icon name="bolt" color="secondary" />
          ) : (
            <>
              <Text
                variant="bodyLarge"
                weight="semibold"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.hubValue}>
                {hub.value}
              </Text>
              <Text variant="micro" weight="regular" color="secondary" allowFontScaling={false}>
                {hub.label}
              </Text>
            </>
          )}
        </View>
      </View>
      {offlineNote && (
        <Row justify="center">
          <StatusLine status="offline" label={offlineNote} />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({colors, mode}) => ({
  card: {paddingHorizontal: 0, paddingTop: SPACING.xl},
  unmeasured: {opacity: 0},
  node: {position: 'absolute', width: NODE_COLUMN_WIDTH, alignItems: 'center'},
  ring: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: 2,
    backgroundColor: colors.card,
  },
  hub: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: mode === 'dark' ? colors.raised : colors.muted,
  },
  hubValue: {lineHeight: 20},
}));
