import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import {
  formatTimeZone,
  formatWeekday,
  getDeviceTimeZone,
  WEEKDAYS_FROM_MONDAY,
} from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import ChoiceField from '../common/ChoiceField.js';
import FormField from '../common/FormField.js';
import DayHoursField from './DayHoursField.js';

function ScheduleFields({ form, savedTimeZone }) {
  const { days, timeZone } = useWatch({ control: form.control });
  const timeZones = [...new Set([savedTimeZone, getDeviceTimeZone()])];
  const firstOpenWeekday = WEEKDAYS_FROM_MONDAY.find((weekday) => days[weekday].length > 0);

  function handleCopy() {
    for (const weekday of WEEKDAYS_FROM_MONDAY) {
      form.setValue(`days.${weekday}`, days[firstOpenWeekday], { shouldValidate: true });
    }
  }

  return (
    <>
      <AppText color="textSecondary">
        Walks fit inside these hours, and stays start and end in them. They are in {formatTimeZone(timeZone)}.
      </AppText>
      {timeZones.length > 1 && (
        <FormField
          form={form}
          name="timeZone"
          label="Time zone"
          component={ChoiceField}
          options={timeZones.map((value) => ({ value, label: formatTimeZone(value) }))}
        />
      )}
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <Fragment key={weekday}>
          <FormField
            form={form}
            name={`days.${weekday}`}
            component={DayHoursField}
            dayName={formatWeekday(weekday)}
          />
          {weekday === firstOpenWeekday && (
            <Button
              label="Use these hours every day"
              icon="content-copy"
              variant="text"
              onPress={handleCopy}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}

export default ScheduleFields;
