/** An error whose `code` has the translation `errors.<code>`, interpolated with `values`. */
export class AppError extends Error {
  constructor(code, message, { values = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}
