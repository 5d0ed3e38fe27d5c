import { useTranslation } from 'react-i18next';
import { useLocationOptions } from '../../hooks/useLocationOptions';
import { FormController } from '../forms';
import { Banner, Card, Column, Field } from '../ui';
import { ChoiceRow } from './ChoiceRow';

// More names than this suggest that the wrong column is mapped to the location.
const MAX_LOCATION_NAMES = 50;

/** The form field `locationChoices`, with a row for each blank or unknown location name. */
export function ImportLocationsCard({ form, groups }) {
  const { t } = useTranslation();
  const options = useLocationOptions({ includeAll: false });

  function renderChoices(choices, onChange) {
    if (groups.length > MAX_LOCATION_NAMES) {
      return (
        <Banner
          message={t('importLocations.tooMany', { nameCount: groups.length })}
        />
      );
    }
    return groups.map(({ key, name, patientCount }) => (
      <ChoiceRow
        key={key}
        title={
          name
            ? t('importLocations.unknown', { name })
            : t('importLocations.blank')
        }
        subtitle={t('common.patientCount', { count: patientCount })}
        options={options}
        value={new Map(choices).get(key)}
        onChange={locationId =>
          onChange([...new Map(choices).set(key, locationId)])
        }
      />
    ));
  }

  return (
    <Card title={t('titles.locations')}>
      <FormController
        form={form}
        name="locationChoices"
        render={({ value, onChange, error }) => (
          <Field error={error}>
            <Column gap="md">{renderChoices(value, onChange)}</Column>
          </Field>
        )}
      />
    </Card>
  );
}
