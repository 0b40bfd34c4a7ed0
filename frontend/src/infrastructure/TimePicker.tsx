import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import type { TimePickerProps } from '../services/device/timePicker';
import { ColorSchemeContext } from '../theme/themeContext';

/** The native pickers edit a date. In UTC no daylight saving change can skip the chosen time. */
const PICKER_TIME_ZONE = 'UTC';

function createPickerDate(minuteOfDay: number): Date {
  return new Date(Date.UTC(2000, 0, 1, 0, minuteOfDay));
}

function getMinuteOfDay(date: Date): number {
  return date.getUTCHours() * 60 + date.getUTCMinutes();
}

function IosTimePicker({
  title,
  initialMinute,
  onClose,
}: TimePickerProps): ReactElement {
  const [minute, setMinute] = useState(initialMinute);
  const colorScheme = use(ColorSchemeContext);
  return (
    <Sheet title={title} onClose={() => onClose(initialMinute)}>
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant={colorScheme}
        timeZoneName={PICKER_TIME_ZONE}
        value={createPickerDate(minute)}
        onValueChange={(_event, date) => setMinute(getMinuteOfDay(date))}
        style={styles.spinner}
      />
      <Button label="Done" onPress={() => onClose(minute)} />
      <Button
        label="Cancel"
        variant="quiet"
        onPress={() => onClose(initialMinute)}
      />
    </Sheet>
  );
}

/** Opens the dialog imperatively: the library's component resets it on each parent render. */
function AndroidTimePicker({ initialMinute, onClose }: TimePickerProps): null {
  const closePicker = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      timeZoneName: PICKER_TIME_ZONE,
      value: createPickerDate(initialMinute),
      onValueChange: (_event, date) => closePicker(getMinuteOfDay(date)),
      onDismiss: () => closePicker(initialMinute),
      onError: () => closePicker(initialMinute),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [initialMinute]);
  return null;
}

export const TimePicker =
  Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
