import { accountSchema, signInCodeRequestSchema, signInRequestSchema } from '../../protocol/account';
import { ApiError } from '../apiError';
import { getDevice } from '../http/authentication';
import { EMPTY_RESPONSES, ERROR_RESPONSES } from '../http/errorResponses';
import { enforceRateLimits } from '../http/rateLimiting';
import type { RoutePlugin } from '../http/serverContext';
import { getAccount, signInDevice } from '../repositories/accounts';
import { consumeSignInCode, createSignInCode, hasUsableSignInCode } from '../repositories/signInCodes';

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'The sign-in code is wrong, expired, used or out of attempts');
}

export const registerSignInRoutes: RoutePlugin = async (app, context) => {
  const { database, mailer, getCurrentTime } = context;

  // This route does not read the accounts, so its response cannot reveal whether an address is known.
  app.post(
    '/v1/sign-in-code',
    { schema: { summary: 'Mail a sign-in code', body: signInCodeRequestSchema, response: EMPTY_RESPONSES } },
    async (request, reply) => {
      const { id } = getDevice(request);
      const { email } = request.body;
      await enforceRateLimits(context, request, 'requestSignInCode', { device: id, email });
      const code = await createSignInCode(database, id, email, getCurrentTime());
      await mailer.sendSignInCode(email, code).catch((error: { code?: string; responseCode?: number }) => {
        // The error's message can quote the recipient.
        request.log.error(
          { smtpErrorCode: error.code, smtpResponseCode: error.responseCode },
          'mail not sent',
        );
        throw new ApiError('mail_not_sent', 'The mail server did not accept the message');
      });
      return reply.status(204).send();
    },
  );

  app.post(
    '/v1/session',
    {
      schema: {
        summary: 'Sign this device in with the mailed code',
        body: signInRequestSchema,
        response: { 200: accountSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { id } = getDevice(request);
      const { email } = request.body;
      const now = getCurrentTime();
      await enforceRateLimits(context, request, 'signIn', { device: id });
      // An attempt that cannot succeed is not counted against `email`, whose owner it would lock out.
      if (!(await hasUsableSignInCode(database, id, email, now))) throw createInvalidCodeError();
      await enforceRateLimits(context, request, 'compareSignInCode', { email });
      if (!(await consumeSignInCode(database, id, request.body, now))) throw createInvalidCodeError();
      return getAccount(database, await signInDevice(database, id, email, now), now);
    },
  );
};
