import {
  getLocationKey,
  groupLocationNames,
} from '@nextword/domain/importMapping';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import {
  selectActiveLocations,
  selectDefaultLocationId,
} from '../store/locationSelectors';
import { useSaveForm } from './useSaveForm';
import { useApi } from './useServices';
import { useSelector } from './useSync';
import { useWorkbookCall } from './useWorkbookCall';

const BLANK_LOCATION_KEY = getLocationKey(null);

function createSchema(unmatchedGroups) {
  return z.object({
    locationChoices: z
      .array(z.any())
      .refine(
        choices =>
          unmatchedGroups.every(({ key }) => new Map(choices).get(key)),
        'validation.importLocationsRequired',
      ),
    consent: z.literal(true, 'validation.importConsentRequired'),
  });
}

/**
 * Returns the form that confirms the import of `patients`. Its field `locationChoices` holds a
 * `[key, locationId]` pair for each of `unmatchedGroups`, the blank and unknown location names.
 * `onImported` receives `{ addedCount, locationIds }`.
 */
export function useImportForm(patients, onImported) {
  const api = useApi();
  const callFunction = useWorkbookCall();
  const locations = useSelector(selectActiveLocations);
  const defaultLocationId = useSelector(selectDefaultLocationId);
  const [importId] = useState(api.generateId);
  // form.isSaving is also true during validation.
  const [isImporting, setIsImporting] = useState(false);
  const groups = useMemo(
    () => groupLocationNames(patients, locations),
    [patients, locations],
  );
  const [matchedGroups, unmatchedGroups] = partition(groups, 'locationId');

  async function importPatients({ locationChoices, consent }) {
    const locationIdsByKey = new Map([
      ...locationChoices,
      ...matchedGroups.map(({ key, locationId }) => [key, locationId]),
    ]);
    const newPatients = patients.map(({ locationName, ...patient }) => ({
      ...patient,
      locationId: locationIdsByKey.get(getLocationKey(locationName)),
    }));
    setIsImporting(true);
    const { addedCount } = await callFunction('importPatients', {
      importId,
      consent,
      patients: newPatients,
    }).finally(() => setIsImporting(false));
    return {
      addedCount,
      locationIds: uniq(newPatients.map(patient => patient.locationId)),
    };
  }

  const form = useSaveForm({
    schema: createSchema(unmatchedGroups),
    defaultValues: {
      locationChoices: [[BLANK_LOCATION_KEY, defaultLocationId]],
      consent: false,
    },
    save: importPatients,
    onSaved: onImported,
  });
  return { form, importId, isImporting, unmatchedGroups };
}
