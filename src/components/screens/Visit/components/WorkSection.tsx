import type {ReactElement} from 'react';

import type {Visit} from 'domain/visits/types';
import {Card, Icon, Row, SectionLabel, Stack, Text} from 'src/components/common';

export function WorkSection({visit: {workDone, assetNames}}: {visit: Visit}): ReactElement {
  return (
    <>
      <SectionLabel>Work done</SectionLabel>
      <Card>
        <Text color={workDone === '' ? 'secondary' : 'primary'} selectable>
          {workDone === '' ? 'No summary has been written.' : workDone}
        </Text>
        {assetNames.map((name, index) => (
          <Row key={index} gap="sm" align="flex-start">
            <Icon name="build" size={18} color="accent" />
            <Stack isFlexible>
              <Text variant="bodySmall" weight="medium" color="secondary">
                {name}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </>
  );
}
