// The exam's local values, which stay on this phone.
export const RUNNING_MOCK = 'exam.runningMock';
export const MOCK_CLOCK = 'exam.mockClock';
/** The id of a mock that ran out of time, until its result is opened. */
export const UNSEEN_RESULT = 'exam.unseenResult';
