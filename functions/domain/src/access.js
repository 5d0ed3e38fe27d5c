export function isAdmin(member) {
  return member.role === 'admin';
}

export function hasLocationAccess(member, locationId) {
  return isAdmin(member) || member.locationIds.includes(locationId);
}

/** Returns the custom token claims of an active member. */
export function buildClaims(member) {
  return {
    practiceId: member.practiceId,
    memberId: member.id,
    role: member.role,
    locationIds: member.locationIds,
  };
}
