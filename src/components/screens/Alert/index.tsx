import {useState, type ReactElement} from 'react';

import {describeAlertSubject} from 'domain/alerts/wording';
import {DataBoundary, Screen, Skeleton, SkeletonCard} from 'src/components/common';
import {useAlert} from 'src/hooks/useAlerts';
import {useHasFieldRole} from 'src/hooks/useHasFieldRole';
import type {RootScreenProps} from 'src/routes/types';

import {AlertContent} from './components/AlertContent';
import {AlertFooter} from './components/AlertFooter';
import {ResolveSheet} from './components/ResolveSheet';

const SKELETON = (
  <>
    <Skeleton height={24} width={150} radius="full" />
    <Skeleton height={56} width="85%" radius="small" />
    <SkeletonCard height={260} />
    <Skeleton height={88} />
  </>
);

export function AlertScreen({route}: RootScreenProps<'Alert'>): ReactElement {
  const source = useAlert(route.params.alertId);
  const alert = source.data;
  const hasFieldRole = useHasFieldRole();
  const [isResolving, setIsResolving] = useState(false);

  return (
    <Screen
      title="Alert"
      subtitle={alert ? describeAlertSubject(alert) : undefined}
      footer={
        hasFieldRole &&
        alert?.note === null && <AlertFooter alert={alert} onResolve={() => setIsResolving(true)} />
      }>
      <DataBoundary source={source} skeleton={SKELETON} missing={{message: 'This alert no longer exists.'}}>
        {data => <AlertContent alert={data} />}
      </DataBoundary>
      {alert && <ResolveSheet alert={alert} isVisible={isResolving} onClose={() => setIsResolving(false)} />}
    </Screen>
  );
}
