import { ROLES } from '@skaftin/domain/accounts';
import { defineQuery } from '../calls/defineQuery';

export const getServerTime = defineQuery({
  name: 'getServerTime',
  roles: ROLES,
  // `call.now` precedes the authorisation read, so the clock is read again.
  run: async ({ clock }) => ({ now: clock.getNow() }),
});
