import type {ReactElement} from 'react';
import {Platform, ScrollView, View} from 'react-native';

import {useDevice} from 'src/device';
import {createThemedStyles, RADII, SPACING} from 'src/theme';

import {IconButton} from './IconButton';
import {Text} from './Text';
import {showToast} from './Toast';

interface CodeBlockProps {
  code: string;
  /** Names the content in the button's label, "Copy key", and in the confirmation. */
  name: string;
}

export function CodeBlock({code, name}: CodeBlockProps): ReactElement {
  const {sharing} = useDevice();
  const styles = useStyles();
  const copyCode = (): void => {
    sharing.copyText(code);
    showToast(`Copied ${name}`);
  };
  const text = (
    <Text variant="caption" selectable style={styles.code}>
      {code}
    </Text>
  );
  return (
    <View style={styles.block}>
      <View style={styles.content}>
        {/* Wrapping would lose the indentation of a configuration file. */}
        {code.includes('\n') ? (
          <ScrollView horizontal persistentScrollbar>
            {text}
          </ScrollView>
        ) : (
          text
        )}
      </View>
      <IconButton icon="content-copy" label={`Copy ${name}`} color="accent" isPlain onPress={copyCode} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  block: {
    flexDirection: 'row',
    paddingLeft: SPACING.md,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.muted,
  },
  content: {flex: 1, minWidth: 0, alignSelf: 'center'},
  code: {
    paddingVertical: SPACING.md,
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
  },
}));
