/** The local value that holds a mock in progress. */
export const RUNNING_MOCK = 'exam.runningMock';
