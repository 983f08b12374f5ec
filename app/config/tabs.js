/** Each tab's route name and icon, in order. */
export const TABS = { Home: 'home', Path: 'path', Documents: 'documents', Exam: 'exam', More: 'more' };
