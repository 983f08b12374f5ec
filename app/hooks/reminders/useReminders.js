import { remindersOf } from '../../services/reminders/remindersOf';
import { useServices } from '../useServices';

export const useReminders = () => remindersOf(useServices().session);
