import { memo } from 'react';
import { formatForeignTimeZone } from '../../utils/dateFormat.js';
import IconText from '../common/IconText.js';

/** Names the booking's time zone if it differs from the device's. */
function TimeZoneNote({ booking }) {
  const zoneName = formatForeignTimeZone(booking.timeZone, booking.start);
  return zoneName && <IconText icon="earth">Times are in {zoneName}</IconText>;
}

export default memo(TimeZoneNote);
