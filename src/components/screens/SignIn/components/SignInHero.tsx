import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Logo, Row, Stack, Text} from 'src/components/common';
import {SPACING} from 'src/theme';

export function SignInHero(): ReactElement {
  return (
    <Stack gap="sm" style={styles.container}>
      <Row>
        <Logo size={44} />
        <Text role="heading" variant="title">
          Fieldwatt
        </Text>
      </Row>
      <Text color="secondary">Every site, asset and visit in one place.</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({container: {paddingVertical: SPACING.xxl}});
