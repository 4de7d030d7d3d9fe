import IconText from '../common/IconText.js';

const FIELD_ICONS = { address: 'map-marker-outline', entryNotes: 'key-outline', phone: 'phone-outline' };

/** The filled-in fields of a `contactDetailsSchema` object. */
function ContactLines({ details }) {
  return Object.entries(FIELD_ICONS)
    .filter(([name]) => details[name])
    .map(([name, icon]) => (
      <IconText key={name} icon={icon} color="textPrimary" selectable>
        {details[name]}
      </IconText>
    ));
}

export default ContactLines;
