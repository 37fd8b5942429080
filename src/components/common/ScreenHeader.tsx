import {NavigationContext} from '@react-navigation/native';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from 'src/theme';

import {IconButton} from './IconButton';
import {Row, Stack} from './Stack';
import {Text} from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** The first screen of a tab: a large title under the subtitle, and no back button. */
  isRoot?: boolean;
  /** IconButtons. */
  actions?: ReactNode;
}

export function ScreenHeader({title, subtitle, isRoot = false, actions}: ScreenHeaderProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const goBack = navigation?.goBack;
  const subtitleElement =
    typeof subtitle === 'string' ? (
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {subtitle}
      </Text>
    ) : (
      subtitle
    );
  return (
    <Row style={styles.header}>
      {!isRoot && goBack && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
      <Stack gap="none" isFlexible>
        {isRoot && subtitleElement}
        <Text role="heading" variant={isRoot ? 'title' : 'subheading'} numberOfLines={isRoot ? 1 : 2}>
          {title}
        </Text>
        {!isRoot && subtitleElement}
      </Stack>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 66, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
});
