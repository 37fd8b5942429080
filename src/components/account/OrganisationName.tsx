import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, PressableScale, Text} from 'src/components/common';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useSession} from 'src/hooks/useSession';
import {selectCanSwitchOrganisation} from 'src/store/sessionStore';
import {SPACING} from 'src/theme';

import {OrganisationSwitcher} from './OrganisationSwitcher';

/** The subtitle of a tab. It opens the switcher for a user with several organisations. */
export function OrganisationName(): ReactElement {
  const {organisationName} = useOrganisation().member;
  const canSwitch = useSession(selectCanSwitchOrganisation);
  const [isSwitching, setIsSwitching] = useState(false);
  const name = (
    <Text variant="caption" color="secondary" numberOfLines={1} style={styles.name}>
      {organisationName}
    </Text>
  );
  if (!canSwitch) {
    return name;
  }
  return (
    <>
      <PressableScale
        aria-label={`${organisationName}. Switch organisation`}
        onPress={() => setIsSwitching(true)}
        style={styles.button}>
        {name}
        <Icon name="expand-more" size={18} color="secondary" />
      </PressableScale>
      <OrganisationSwitcher isVisible={isSwitching} onClose={() => setIsSwitching(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  name: {flexShrink: 1},
  // The touch target extends over the title below, and the margin takes that out of the layout.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    zIndex: 1,
    paddingBottom: SPACING.xxxl,
    marginBottom: -SPACING.xxxl,
  },
});
