import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SECOND_MS} from 'domain/time';
import type {Visit} from 'domain/visits/types';
import {Icon, PressableScale, Stack, Text} from 'src/components/common';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';
import {useNow} from 'src/hooks/useNow';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useActiveVisit, useTrackerState} from 'src/hooks/useVisitTracker';
import {createThemedStyles, RADII, SIZES, SPACING} from 'src/theme';

import {useOpenOwnVisit} from './useOpenOwnVisit';
import {formatTimer, getElapsedMs} from './visitLabels';

function Timer({visit}: {visit: Visit}): ReactElement {
  return (
    <Text variant="bodyLarge" weight="semibold" color="onAccent" style={useStyles().timer}>
      {formatTimer(getElapsedMs(visit, useNow(SECOND_MS)))}
    </Text>
  );
}

/** Above the tabs: leads back to the active visit, or to a summary that is still due. */
export function VisitBar(): ReactElement | null {
  const styles = useStyles();
  const {orgId} = useOrganisation().member;
  const hasFieldRole = useHasFieldRole();
  const openVisit = useOpenOwnVisit();
  const endedVisit = useTrackerState(
    ({localVisits}) => localVisits.find(local => local.isSummaryDue && local.visit.orgId === orgId)?.visit,
  );
  const visit = useActiveVisit() ?? (hasFieldRole ? endedVisit : undefined);
  if (visit === undefined) {
    return null;
  }
  const isActive = visit.state === 'active';
  const activeTitle = visit.orgId === orgId ? 'Visit in progress' : 'Visit in another organisation';
  const title = isActive ? activeTitle : 'Add your visit summary';
  return (
    <View style={styles.container}>
      <PressableScale
        aria-label={`${title}, ${visit.siteName}`}
        onPress={() => openVisit(visit)}
        style={styles.bar}>
        <Icon name={isActive ? 'engineering' : 'edit-note'} color="onAccent" />
        <Stack gap="none" isFlexible>
          <Text variant="bodySmall" weight="semibold" color="onAccent" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="onAccent" numberOfLines={1}>
            {visit.siteName}
          </Text>
        </Stack>
        {isActive && <Timer visit={visit} />}
        <Icon name="chevron-right" size={20} color="onAccent" />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tones}) => ({
  container: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, backgroundColor: colors.page},
  bar: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: tones.accent.fill,
  },
  timer: {fontVariant: ['tabular-nums']},
}));
