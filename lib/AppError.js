/** A failure that the app can explain. `code` is a key of the `errors` translations; `fields` maps inputs to codes. */
export class AppError extends Error {
  constructor(code, { fields, cause } = {}) {
    super(code, { cause });
    this.code = code;
    this.fields = fields;
  }
}

/** Whether trying again later could succeed, as opposed to the server having said no. */
export const isPassing = (error) => ['offline', 'server_error'].includes(error?.code);
