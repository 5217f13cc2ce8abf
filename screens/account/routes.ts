import { AttentionScreen } from './AttentionScreen';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ProfileScreen } from './ProfileScreen';
import { RegisterScreen } from './RegisterScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

export const accountRoutes = {
  SignIn: SignInScreen,
  Register: RegisterScreen,
  ResetPassword: ResetPasswordScreen,
  ConfirmEmail: ConfirmEmailScreen,
  Profile: ProfileScreen,
  DeleteAccount: DeleteAccountScreen,
  Attention: AttentionScreen,
};
