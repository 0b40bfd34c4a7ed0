import { MINUTE_MS } from '@reading-focus/domain/time';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../frontend/src/components/Button';
import { Sheet } from '../../../frontend/src/components/Sheet';
import { TextField } from '../../../frontend/src/components/TextField';
import type { TimePickerProps } from '../../../frontend/src/services/device/timePicker';

const TIME_FORMAT = 'HH:mm';

export function FakeTimePicker({
  title,
  initialMinute,
  onClose,
}: TimePickerProps): ReactElement {
  const [text, setText] = useState(
    moment.utc(initialMinute * MINUTE_MS).format(TIME_FORMAT),
  );
  const time = moment.utc(text, TIME_FORMAT);
  return (
    <Sheet
      title={title}
      description="A phone shows its own time picker here."
      onClose={() => onClose(initialMinute)}
    >
      <TextField
        label="Time (24-hour)"
        autoFocus
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Set time"
        disabled={!time.isValid()}
        onPress={() => onClose(time.hour() * 60 + time.minute())}
      />
    </Sheet>
  );
}
