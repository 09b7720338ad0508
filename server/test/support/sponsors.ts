import { randomUUID } from 'node:crypto';

export function createSvg(
  content = '<rect width="300" height="100" fill="navy"/>',
  size = 'width="300" height="100"',
) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`);
}

export function uploadLogo(club, file = createSvg()) {
  return club.admin.api.post(`/clubs/${club.id}/sponsor-logos`).attach('file', file, 'logo.png');
}

/** `ownerPath` is `/clubs/<id>` or `/events/<id>`. `values` needs the `logoId` of an upload. */
export function putSponsor(user, ownerPath, { id = randomUUID(), ...values }) {
  return user.api
    .put(`${ownerPath}/sponsors/${id}`)
    .send({ name: 'Northbank', holeNumbers: [], isOnLeaderboard: true, ...values });
}
