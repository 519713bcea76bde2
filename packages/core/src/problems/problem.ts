export type ProblemDetails = Record<string, string | number>;

/**
 * A refusal that a person can act on. The code reads `subject.reason`, and the apps show the
 * translation `subject.problems.reason` with the details filled in.
 */
export class Problem extends Error {
  readonly code: `${string}.${string}`;
  readonly details: ProblemDetails;

  constructor(code: `${string}.${string}`, details: ProblemDetails = {}, options?: ErrorOptions) {
    super(code, options);
    this.name = 'Problem';
    this.code = code;
    this.details = details;
  }
}
