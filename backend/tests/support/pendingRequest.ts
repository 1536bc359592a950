import { once } from 'node:events';
import { request } from 'node:http';

/** Resolves once the server has the headers of a PUT. The returned function sends the body and returns the status. */
export async function beginPutDesign(url, token, design) {
  const pendingRequest = request(`${url}/designs/${design.id}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  return async () => {
    const [response] = await once(pendingRequest.end(JSON.stringify(design)), 'response');
    return response.resume().statusCode;
  };
}
