import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, RefreshControl, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, SPACING, useTheme} from 'src/theme';

import {InputScrollView} from './InputScrollView';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {ToastArea} from './Toast';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** The main action, which stays above the safe area and the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a ScreenList does, or fills the screen. */
  isScrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

/** The frame of every screen. Without a `title` it has no header. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  title,
  ...header
}: ScreenProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A tab bar already covers the bottom inset.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;
  // On iOS the spinner pushes the content down, so a refresh that the user did not request shows none.
  const [wasPulled, setWasPulled] = useState(false);
  useEffect(() => {
    if (!isRefreshing) {
      setWasPulled(false);
    }
  }, [isRefreshing]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer need not keep it clear as well.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      <ToastArea bottomInset={contentInset}>
        {isScrollable ? (
          <InputScrollView
            contentContainerStyle={[styles.content, {paddingBottom: contentInset + SPACING.xxl}]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={wasPulled && isRefreshing}
                  onRefresh={() => {
                    setWasPulled(true);
                    onRefresh();
                  }}
                  tintColor={theme.text.secondary}
                />
              )
            }>
            {children}
          </InputScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent, {paddingBottom: contentInset}]}>{children}</View>
        )}
      </ToastArea>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottomInset + SPACING.md}]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg},
  fixedContent: {flex: 1},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
