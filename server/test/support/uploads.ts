import sharp from 'sharp';

export function createImage(width = 64, height = 48, background = 'red') {
  return sharp({create: {width, height, channels: 3, background}});
}

export async function uploadFile(server, seller, bytes, fields = {}) {
  const payload = new FormData();
  payload.append('file', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  Object.entries(fields).forEach(([name, value]) => payload.append(name, value));
  const headers = {authorization: `Bearer ${seller.accessToken}`};
  const response = await server.app.inject({method: 'POST', url: '/media', headers, payload});
  return {status: response.statusCode, body: response.json()};
}

/** Returns the key of an unattached photo whose files are in storage. */
export async function uploadPhoto(server, seller, fields = {}) {
  const {body} = await uploadFile(server, seller, await createImage().jpeg().toBuffer(), fields);
  return body.key;
}
