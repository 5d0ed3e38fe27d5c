import { generateId } from '../../dev/seed/documentBuilders';
import { handleImportPatients } from '../../functions/src/spreadsheets/importPatients';
import { handlePreviewImport } from '../../functions/src/spreadsheets/previewImport';

/** Returns the input of importPatients. A patient with no known location gets the first of `locations`. */
export async function buildImportInput(context, base64, locations) {
  const { patients } = await handlePreviewImport(context, { base64 });
  return {
    importId: generateId(),
    consent: true,
    patients: patients.map(({ locationName, ...patient }) => ({
      ...patient,
      locationId: (
        locations.find(({ name }) => name === locationName) ?? locations[0]
      ).id,
    })),
  };
}

export async function importWorkbook(context, base64, locations) {
  return handleImportPatients(
    context,
    await buildImportInput(context, base64, locations),
  );
}
