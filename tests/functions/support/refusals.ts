// The errors with which a callable's refusal reaches the phone, for `toMatchObject`.

export const ABORTED = { code: 'functions/aborted' };
export const FAILED_PRECONDITION = { code: 'functions/failed-precondition' };
export const NOT_FOUND = { code: 'functions/not-found' };
