import { createFieldError } from '../../http/validation.js';
import { createMemoryBudget } from './memoryBudget.js';
import { parseUpload } from './parseUpload.js';
import { discardUnreadBody, readUploadBody } from './uploadBody.js';

/** Returns the handler of `PUT /sessions/:id`. `compressResponse` is the compression middleware. */
export const createUploadHandler = ({ sessionWriter, compressResponse }) => {
  const memoryBudget = createMemoryBudget();

  const storeUpload = async (request, userId) => {
    const reservation = memoryBudget.createReservation(userId);
    try {
      const body = await readUploadBody(request, reservation);
      const upload = parseUpload(body);
      if (upload.id !== request.params.id) throw createFieldError('id', `must equal the id in the path, received ${upload.id}`);

      return await sessionWriter.saveSession(userId, upload);
    } finally {
      reservation.releaseBytes();
      await discardUnreadBody(request);
    }
  };

  return async (request, response) => {
    const result = await storeUpload(request, response.locals.userId);
    const sendResult = () => response.json(result);

    // The middleware slows even the responses that it does not compress, so it runs only for a result that contains a session.
    if (result.applied) sendResult();
    else compressResponse(request, response, sendResult);
  };
};
