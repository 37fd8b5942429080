import SystemPicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {Button, Modal, Platform, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {DateTimePickerProps} from 'src/device/views';
import {createThemedStyles, RADII, SPACING, useTheme} from 'src/theme';

const VALUE_FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

/** The system picker takes instants, and shows them in the phone's zone. */
function toSystemProps({mode, value, minimumDate, maximumDate}: DateTimePickerProps): {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    mode,
    value: dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`).toDate(),
    minimumDate: minimumDate === undefined ? undefined : dayjs(minimumDate).startOf('day').toDate(),
    maximumDate: maximumDate === undefined ? undefined : dayjs(maximumDate).endOf('day').toDate(),
  };
}

/** Opens the dialog once: the library's component resets it whenever a callback prop changes. */
function AndroidPicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toSystemProps(props),
      is24Hour: true,
      onValueChange: (_event, date) => props.onConfirm(dayjs(date).format(VALUE_FORMATS[props.mode])),
      onDismiss: props.onCancel,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const {mode, onConfirm, onCancel} = props;
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const systemProps = toSystemProps(props);
  const [selectedDate, setSelectedDate] = useState(systemProps.value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable style={styles.scrim} accessible={false} onPress={onCancel} />
      <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
        <View style={styles.toolbar}>
          <Button title="Cancel" color={theme.text.secondary} onPress={onCancel} />
          <Button
            title="Done"
            color={theme.text.accent}
            onPress={() => onConfirm(dayjs(selectedDate).format(VALUE_FORMATS[mode]))}
          />
        </View>
        <SystemPicker
          {...systemProps}
          value={selectedDate}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={theme.mode}
          accentColor={theme.text.accent}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
    </Modal>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const useStyles = createThemedStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  sheet: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    borderTopLeftRadius: RADII.large,
    borderTopRightRadius: RADII.large,
    backgroundColor: colors.card,
  },
  toolbar: {alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.md},
}));
