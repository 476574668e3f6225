import { connectSdk, connectSql } from '../../dev/local/clients.js';

export const backend = JSON.parse(process.env.LAMPION_BACKEND);

/** The database's owner, for arranging a test and checking its outcome. What is under test goes through the SDK. */
export const sql = connectSql(backend.databaseUrl);

const refusal = (code, status, fields) => Object.assign(new Error(`Refused: ${code}`), { code, status, fields });

/** Someone using the SDK. `rpc` and `invoke` resolve to the reply, or reject with `{ code, status }`. */
export function caller(key = backend.anonKey) {
  const client = connectSdk(backend.url, key);
  return {
    client,
    async rpc(name, args) {
      const { data, error, status } = await client.rpc(name, args);
      if (error) throw refusal(error.message, status);
      return data;
    },
    async invoke(route, body = {}) {
      const { data, error, response } = await client.functions.invoke(route, { body });
      if (!error) return data;
      if (!response) throw error;
      const reply = await response.json().catch(() => ({}));
      throw refusal(reply.error?.code, response.status, reply.error?.fields);
    },
  };
}

export const visitor = caller();
export const service = caller(backend.serviceKey);

/** The code with which a call is refused. Fails if the call succeeds. */
export const refusalOf = (call) =>
  call.then(
    (reply) => Promise.reject(new Error(`Expected a refusal, got ${JSON.stringify(reply)}`)),
    (error) => error.code,
  );
