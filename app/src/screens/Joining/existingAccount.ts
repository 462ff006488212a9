import type { AccountName } from '@groupware/core/auth';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { RequestError } from '../../api/errors';
import { lastSignIn } from '../../context/savedSession';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';

/** The account that a refusal names, when an earlier try had already made it. */
export function accountIn(error: unknown): AccountName | undefined {
  const { workspaceCode, email } = (
    error instanceof RequestError ? error.body : {}
  ) as Partial<AccountName>;
  return workspaceCode && email ? { workspaceCode, email } : undefined;
}

/** Gives the function that opens sign-in with that account filled in. It throws any other error. */
export function useSignInInstead() {
  const navigation = useNavigation();
  return useCallback(
    async (error: unknown) => {
      const account = accountIn(error);
      if (!account) throw error;
      await lastSignIn.write(account);
      showToast(t('signIn.accountExists'));
      navigation.reset({ routes: [{ name: 'SignIn' }] });
    },
    [navigation],
  );
}
