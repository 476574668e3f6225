/** An expected "no", sent to the caller as `{ error: { code, fields? } }`. The app words the code. */
export class Refusal extends Error {
  constructor(code, status = 400, fields = undefined) {
    super(code);
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}
