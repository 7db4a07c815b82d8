export function getCallTitle({ staffName, department }) {
  return staffName ?? department ?? 'Call to the service';
}

export function getFollowUpTitle({ staffName }) {
  return staffName ? `Follow up the call with ${staffName}` : 'Follow up the call';
}
