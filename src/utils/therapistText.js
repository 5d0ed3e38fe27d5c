export function formatSpecialties(t, therapist) {
  return therapist.specialties
    .map(group => t(`diagnosisGroups.${group}`))
    .join(', ');
}
