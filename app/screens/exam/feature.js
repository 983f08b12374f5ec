import ExamScreen from './ExamScreen';

export default { routes: [{ name: 'Exam', path: 'exam', screen: ExamScreen }] };
