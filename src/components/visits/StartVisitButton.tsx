import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Button, type ButtonProps} from 'src/components/common';
import {useActiveVisit} from 'src/hooks/useVisitTracker';

import {useOpenOwnVisit} from './useOpenOwnVisit';

interface StartVisitButtonProps extends Pick<ButtonProps, 'variant'> {
  siteId: string;
}

/** For a footer's Row. During a visit to the site, it leads back to that visit. */
export function StartVisitButton({siteId, variant}: StartVisitButtonProps): ReactElement {
  const navigation = useNavigation();
  const activeVisit = useActiveVisit();
  const openVisit = useOpenOwnVisit();
  const isOnSite = activeVisit?.siteId === siteId;
  return (
    <Button
      label={isOnSite ? 'Open visit' : 'Start visit'}
      icon="engineering"
      variant={variant}
      isFlexible
      onPress={() => (isOnSite ? openVisit(activeVisit) : navigation.navigate('VisitStart', {siteId}))}
    />
  );
}
