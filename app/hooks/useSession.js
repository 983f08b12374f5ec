import { useObserved } from './useObserved';
import { useServices } from './useServices';

export function useSession() {
  const { session } = useServices();
  const { user, tokenRefused, deletedElsewhere, lastLogin, recoveryCode } = useObserved(session);
  const { signUp, signIn, recover, signInDemo, signOut, deleteAccount, dismissRecoveryCode } = session;
  return {
    user,
    tokenRefused,
    deletedElsewhere,
    lastLogin,
    recoveryCode,
    signUp,
    signIn,
    recover,
    signInDemo,
    signOut,
    deleteAccount,
    replaceRecoveryCode: session.replaceRecoveryCode,
    signOutOthers: session.signOutOthers,
    provePassword: session.provePassword,
    dismissRecoveryCode,
  };
}
