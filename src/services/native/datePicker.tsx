import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import type { DatePickerDialogProps, DatePickerService } from '@/services/datePicker';
import { useColors, useThemeName } from '@/theme/useColors';
import { toCalendarDate, toLocalDate } from '@/utils/dates';

// Without a minimumDate, Android's dialog stops at 1970.
const EARLIEST_DATE = '1900-01-01';

function getRange({ minimumDate = EARLIEST_DATE, maximumDate }: DatePickerDialogProps): {
  minimumDate: Date;
  maximumDate?: Date;
} {
  // The picker throws on an empty range, which a contract that has been shortened can leave.
  const lastDate = maximumDate && maximumDate < minimumDate ? minimumDate : maximumDate;
  return {
    minimumDate: toLocalDate(minimumDate),
    maximumDate: lastDate ? toLocalDate(lastDate) : undefined,
  };
}

/** Opens the dialog once. The library's component resets the selection on each re-render. */
function AndroidDialog(props: DatePickerDialogProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getRange(props),
      value: toLocalDate(props.initialDate),
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDialog(props: DatePickerDialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const themeName = useThemeName();
  const [selectedDate, setSelectedDate] = useState(props.initialDate);
  return (
    <Sheet isVisible title={props.title} onClose={props.onCancel}>
      <Stack align="center">
        <DateTimePicker
          {...getRange(props)}
          display="inline"
          accentColor={colors.link}
          themeVariant={themeName}
          value={toLocalDate(selectedDate)}
          onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        />
      </Stack>
      <Button label={t('done')} onPress={() => props.onSelect(selectedDate)} />
    </Sheet>
  );
}

export const nativeDatePickerService: DatePickerService = {
  Dialog: Platform.OS === 'android' ? AndroidDialog : IosDialog,
};
