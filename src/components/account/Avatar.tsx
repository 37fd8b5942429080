import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getInitials} from 'domain/members/displayName';
import type {Member} from 'domain/members/types';
import {Text} from 'src/components/common';
import {RADII, useTheme} from 'src/theme';

import {ROLE_APPEARANCE} from './roleOptions';

const SIZES = {small: {diameter: 40, variant: 'body'}, large: {diameter: 56, variant: 'heading'}} as const;

export function Avatar({member, size = 'small'}: {member: Member; size?: keyof typeof SIZES}): ReactElement {
  const {tones} = useTheme();
  const {tone} = ROLE_APPEARANCE[member.role];
  const {diameter, variant} = SIZES[size];
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: diameter, height: diameter, backgroundColor: tones[tone].tint}]}>
      <Text variant={variant} weight="semibold" color={tone} allowFontScaling={false}>
        {getInitials(member.displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full},
});
