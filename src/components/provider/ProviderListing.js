import { SERVICE_LABELS } from '../../utils/labels.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import UnitPrice from './UnitPrice.js';
import WeeklyHours from './WeeklyHours.js';

const SERVICE_DESCRIPTIONS = {
  walk: 'Follow it live',
  boarding: 'Overnight at their home',
  daycare: 'Days at their home',
};

/** A provider's bio, services with prices, and weekly hours. */
function ProviderListing({ provider, currency }) {
  return (
    <>
      {provider.bio ? (
        <Card title="About">
          <AppText>{provider.bio}</AppText>
        </Card>
      ) : null}
      {provider.services.length > 0 && (
        <Card title="Prices">
          {provider.services.map((service) => (
            <ListRow
              key={service.kind}
              icon={SERVICE_LABELS[service.kind].icon}
              title={SERVICE_LABELS[service.kind].name}
              description={SERVICE_DESCRIPTIONS[service.kind]}
              trailing={<UnitPrice service={service} currency={currency} />}
            />
          ))}
          <AppText variant="caption" color="textSecondary">
            One price covers all the pets in a booking.
          </AppText>
        </Card>
      )}
      <Card title="Hours">
        <WeeklyHours availability={provider.availability} timeZone={provider.timeZone} />
      </Card>
    </>
  );
}

export default ProviderListing;
