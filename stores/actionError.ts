export type ActionErrorCode = 'notLoaded' | 'notFound' | 'locked' | 'projectLimit' | 'newerFormat';

/** A store action that was refused. Any other rejection of an action is a failed write. */
export class ActionError extends Error {
  readonly code: ActionErrorCode;

  constructor(code: ActionErrorCode) {
    super(`Store action refused with code "${code}"`);
    this.code = code;
  }
}
