/** The method of an exported callable that runs its handler in the current process. */
export interface InProcessCallable {
  run(request: {
    data: unknown;
    auth?: { uid: string; token: { auth_time: number } };
  }): Promise<unknown>;
}
