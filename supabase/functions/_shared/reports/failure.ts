/** Why a build stopped, as the code that the app words. */
export class BuildFailure extends Error {
  /** Trying the step again would end the same way. */
  readonly hopeless: boolean;

  constructor(
    readonly code: 'report_mismatch' | 'report_too_large' | 'report_not_stored' | 'report_broken',
    cause: unknown,
  ) {
    super(code, { cause });
    this.hopeless = code === 'report_mismatch';
  }
}
